import { consoleRoutes, type FilterWord } from '@afterglow/contract/moderation';
import { Funnel, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { callApi } from '../../api/client';
import { useRouteQuery } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { Section } from '../../components/Section';
import { formatQuantity } from '../../format';
import { ActionDialog } from '../actions/ActionDialog';
import { DialogButton } from '../actions/DialogButton';
import { AddWordsForm } from './AddWordsForm';

function WordChip({ word }: { word: FilterWord }): ReactElement {
  return (
    <li className="flex max-w-full items-center rounded-full bg-surface-high pl-3.5">
      <bdi className="truncate">{word.text}</bdi>
      <DialogButton
        variant="plain"
        icon={X}
        aria-label={`Remove ${word.text}`}
        renderDialog={onClose => (
          <ActionDialog
            label="Remove word"
            description={`Text containing “${word.text}” will no longer go to the queue.`}
            successMessage="Word removed"
            run={() => callApi(consoleRoutes.removeFilterWord, { params: { id: word.id } })}
            onClose={onClose}
          />
        )}
      />
    </li>
  );
}

function WordList({ words }: { words: FilterWord[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  if (words.length === 0) {
    return (
      <EmptyState
        icon={Funnel}
        title="The list is empty"
        message="Add the words that a moderator should always look at."
      />
    );
  }
  const matches = words.filter(word =>
    word.text.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Section
      title={formatQuantity(matches.length, 'word')}
      controls={<SearchInput label="Search the list" value={searchText} onChange={setSearchText} />}
    >
      <ul className="flex flex-wrap gap-2">
        {matches.map(word => (
          <WordChip key={word.id} word={word} />
        ))}
      </ul>
    </Section>
  );
}

export function WordsPage(): ReactElement {
  const query = useRouteQuery(consoleRoutes.listFilterWords, {});
  return (
    <Page title="Word filter">
      <div className="mx-auto flex w-full max-w-3xl flex-col gap-6 p-6">
        <p className="text-secondary">
          A caption, comment, profile, hub, hub message, live title or live comment that contains
          one of these words goes to the queue. It stays visible until you decide. Direct messages
          and chats with Wisp are never checked.
        </p>
        <AddWordsForm />
        <QueryView query={query}>{({ items }) => <WordList words={items} />}</QueryView>
      </div>
    </Page>
  );
}
