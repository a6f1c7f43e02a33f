import { consoleRoutes } from '@afterglow/contract/moderation';
import { Command } from 'cmdk';
import { Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useRouteQuery } from '../api/hooks';
import { Avatar } from '../components/Avatar';
import { Dialog } from '../components/Dialog';
import { MAX_SEARCH_LENGTH } from '../components/SearchInput';
import { DESTINATIONS } from './navigation';

const MEMBER_RESULT_COUNT = 5;

export function CommandMenu({ onClose }: { onClose: () => void }): ReactElement {
  const navigate = useNavigate();
  const [text, setText] = useState('');
  const term = text.trim();
  const members =
    useRouteQuery(
      consoleRoutes.searchMembers,
      { query: { q: term, limit: MEMBER_RESULT_COUNT } },
      { enabled: term !== '' },
    ).data?.items ?? [];
  const destinations = DESTINATIONS.filter(({ label }) =>
    label.toLowerCase().includes(term.toLowerCase()),
  );

  function getItemProps(path: string) {
    return {
      value: path,
      className:
        'flex h-10 cursor-pointer items-center gap-3 rounded-lg px-3 aria-selected:bg-glass-strong [&>svg]:shrink-0',
      onSelect() {
        onClose();
        void navigate(path);
      },
    };
  }

  return (
    <Dialog label="Search" onClose={onClose}>
      <Command label="Search people and pages" shouldFilter={false} loop>
        <Command.Input
          data-autofocus
          value={text}
          onValueChange={setText}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder="Search people and pages…"
          className="w-full border-b bg-transparent px-5 py-4 text-base !outline-none"
        />
        <Command.List className="px-2 pb-2">
          <Command.Group heading="Go to">
            {destinations.map(({ path, label, icon: Icon }) => (
              <Command.Item key={path} {...getItemProps(path)}>
                <Icon size={16} />
                {label}
              </Command.Item>
            ))}
            {term &&
              ['people', 'hubs'].map(pageName => (
                <Command.Item
                  key={pageName}
                  {...getItemProps(`/${pageName}?${new URLSearchParams({ q: term })}`)}
                  value={pageName}
                >
                  <Search size={16} />
                  <span className="truncate">
                    Search {pageName} for “{term}”
                  </span>
                </Command.Item>
              ))}
          </Command.Group>
          {members.length > 0 && (
            <Command.Group heading="People">
              {members.map(member => (
                <Command.Item key={member.id} {...getItemProps(`/people/${member.id}`)}>
                  <Avatar user={member} size={22} />
                  <span className="truncate">{member.displayName}</span>
                  <span className="text-secondary">@{member.handle}</span>
                </Command.Item>
              ))}
            </Command.Group>
          )}
        </Command.List>
      </Command>
    </Dialog>
  );
}
