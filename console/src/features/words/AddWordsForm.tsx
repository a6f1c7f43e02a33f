import {
  consoleRoutes,
  MAX_FILTER_WORD_CHARACTERS,
  MAX_FILTER_WORD_COUNT,
  newFilterWordsSchema,
} from '@afterglow/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner';
import { callApi, describeError, queryClient } from '../../api/client';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { formatNumber, formatQuantity } from '../../format';

const SEPARATOR_PATTERN = /[\n\t,;，、،]/;
const LIMIT_MESSAGE = `Add at most ${formatNumber(MAX_FILTER_WORD_COUNT)} entries, of up to ${MAX_FILTER_WORD_CHARACTERS} characters each.`;

export function AddWordsForm(): ReactElement {
  const [text, setText] = useState('');
  const words = text.split(SEPARATOR_PATTERN).filter(word => word.trim());
  const isValid = newFilterWordsSchema.safeParse({ words }).success;
  const addition = useMutation({
    mutationFn: () => callApi(consoleRoutes.addFilterWords, { body: { words } }),
    onSuccess({ addedCount }) {
      toast.success(
        addedCount > 0 ? `${formatQuantity(addedCount, 'word')} added` : 'Already on the list',
      );
      setText('');
      void queryClient.invalidateQueries();
    },
  });
  const error =
    words.length > 0 && !isValid ? LIMIT_MESSAGE : addition.error && describeError(addition.error);

  return (
    <form action={() => addition.mutate()} className="card grid gap-3 p-5">
      <Field
        label="Words or phrases"
        hint="Separate them with commas or new lines. Whole words match, whatever their case or accents."
        error={error}
      >
        {controlProps => (
          <textarea
            {...controlProps}
            dir="auto"
            rows={3}
            value={text}
            onChange={event => setText(event.target.value)}
          />
        )}
      </Field>
      <Button
        type="submit"
        variant="primary"
        icon={Plus}
        className="justify-self-end"
        disabled={!isValid}
        isLoading={addition.isPending}
      >
        Add to list
      </Button>
    </form>
  );
}
