import { MAX_CAPTION_CHARACTERS } from '@afterglow/contract/posts';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { Avatar, Chip, TextField } from '#shared/components';
import { formatCount } from '#shared/format';
import { useCaptionSuggestions } from '../hooks/useCaptionSuggestions';
import {
  completeToken,
  findTokenAtCursor,
  startToken,
  type CaptionEdit,
} from '../services/captionTokens';
import { SuggestionChip } from './SuggestionChip';

interface CaptionFieldProps {
  value: string;
  error?: string;
  trailing?: ReactNode;
  onChangeText: (caption: string) => void;
}

export function CaptionField({
  value,
  onChangeText,
  ...fieldProps
}: CaptionFieldProps): ReactElement {
  const { t } = useTranslation('composer');
  const inputRef = useRef<TextInput>(null);
  // The selection is controlled only right after an edit, since controlling it breaks Android's IME.
  const [cursor, setCursor] = useState({ index: value.length, isControlled: false });
  const token = findTokenAtCursor(value, cursor.index);
  const { people, tags } = useCaptionSuggestions(token?.query ?? null);

  function applyEdit({ text, cursorIndex }: CaptionEdit): void {
    inputRef.current?.focus();
    onChangeText(text);
    setCursor({ index: cursorIndex, isControlled: true });
  }

  function applyCompletion(completion: string): void {
    if (token) applyEdit(completeToken(value, token, completion));
  }

  function handleTyping(text: string): void {
    setCursor(({ index }) => ({ index, isControlled: false }));
    onChangeText(text);
  }

  return (
    <View>
      <TextField
        {...fieldProps}
        ref={inputRef}
        multiline
        label={t('caption.label')}
        placeholder={t('caption.placeholder')}
        maxCharacters={MAX_CAPTION_CHARACTERS}
        value={value}
        selection={cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined}
        onChangeText={handleTyping}
        onSelectionChange={event =>
          setCursor({ index: event.nativeEvent.selection.end, isControlled: false })
        }
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View className="min-h-touch flex-row gap-2 pt-1">
          {tags.map(({ name, postCount }) => (
            <SuggestionChip
              key={name}
              completion={`#${name}`}
              description={t('caption.postCount', {
                count: postCount,
                formattedCount: formatCount(postCount),
              })}
              onSelect={applyCompletion}
            />
          ))}
          {people.map(person => (
            <SuggestionChip
              key={person.id}
              completion={`@${person.handle}`}
              description={person.displayName}
              leading={<Avatar user={person} size={28} />}
              onSelect={applyCompletion}
            />
          ))}
          {tags.length + people.length === 0 && (
            <>
              <Chip
                label={t('caption.addTag')}
                onPress={() => applyEdit(startToken(value, cursor.index, '#'))}
              />
              <Chip
                label={t('caption.addMention')}
                onPress={() => applyEdit(startToken(value, cursor.index, '@'))}
              />
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
