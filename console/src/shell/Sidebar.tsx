import { consoleRoutes, MAX_BADGE_COUNT, type StaffSummary } from '@afterglow/contract/moderation';
import { Keyboard, LogOut, Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { NavLink, useNavigate } from 'react-router';
import { callApi, clearSession } from '../api/client';
import { useAction, useRouteQuery } from '../api/hooks';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { Kbd } from '../components/Kbd';
import { useShortcut } from '../components/useShortcut';
import { Wordmark } from '../components/Wordmark';
import { CommandMenu } from './CommandMenu';
import { COMMAND_MENU_KEYS, DESTINATIONS, type Destination } from './navigation';
import { ShortcutsDialog } from './ShortcutsDialog';

const BADGE_REFRESH_MS = 10_000;
const ITEM_CLASS_NAME =
  'flex h-9 w-full shrink-0 items-center gap-2.5 rounded-lg px-2.5 font-medium text-secondary transition-colors hover:bg-glass aria-[current=page]:bg-surface-high aria-[current=page]:text-foreground';
const LABEL_CLASS_NAME = 'mr-auto max-lg:sr-only';

function DestinationLink({
  destination,
  count = 0,
}: {
  destination: Destination;
  count?: number;
}): ReactElement {
  const { path, label, icon: Icon, shortcut } = destination;
  const navigate = useNavigate();
  useShortcut(shortcut, () => navigate(path));
  return (
    <NavLink to={path} title={label} aria-keyshortcuts={shortcut} className={ITEM_CLASS_NAME}>
      <Icon size={16} />
      <span className={LABEL_CLASS_NAME}>{label}</span>
      {count > 0 && (
        <span className="text-xs tabular-nums text-accent max-lg:sr-only">
          {count >= MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT - 1}+` : count}
        </span>
      )}
    </NavLink>
  );
}

type DialogTriggerProps = Pick<Destination, 'label' | 'icon' | 'shortcut'> & {
  onClick: () => void;
};

function DialogTrigger({ label, icon: Icon, shortcut, onClick }: DialogTriggerProps): ReactElement {
  return (
    <button type="button" title={label} onClick={onClick} className={ITEM_CLASS_NAME}>
      <Icon size={16} />
      <span className={LABEL_CLASS_NAME}>{label}</span>
      <span aria-hidden className="flex text-muted max-lg:hidden">
        <Kbd>{shortcut}</Kbd>
      </span>
    </button>
  );
}

export function Sidebar({ staff }: { staff: StaffSummary }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'commands' | 'shortcuts' | null>(null);
  const badgeCounts = useRouteQuery(
    consoleRoutes.getBadgeCounts,
    {},
    { refetchInterval: BADGE_REFRESH_MS },
  ).data;
  const signOut = useAction({
    run: () => callApi(consoleRoutes.signOutStaff),
    successMessage: 'Signed out',
    onSuccess: clearSession,
  });
  useHotkeys('mod+k', () => setOpenDialog('commands'), {
    preventDefault: true,
    enableOnFormTags: true,
  });
  useShortcut('?', () => setOpenDialog('shortcuts'));

  return (
    <header className="relative flex shrink-0 flex-col overflow-y-auto p-2 lg:w-56">
      <div className="flex h-14 shrink-0 items-center px-1.5">
        <Wordmark textClassName="max-lg:sr-only" />
      </div>
      <DialogTrigger
        label="Search"
        icon={Search}
        shortcut={COMMAND_MENU_KEYS}
        onClick={() => setOpenDialog('commands')}
      />
      <nav aria-label="Console" className="mb-auto grid gap-0.5 py-3">
        {DESTINATIONS.map(destination => (
          <DestinationLink
            key={destination.path}
            destination={destination}
            count={destination.badge && badgeCounts?.[destination.badge]}
          />
        ))}
      </nav>
      <DialogTrigger
        label="Shortcuts"
        icon={Keyboard}
        shortcut="?"
        onClick={() => setOpenDialog('shortcuts')}
      />
      <div className="flex items-center justify-center gap-1 py-2">
        <span className="flex min-w-0 flex-1 items-center gap-2 pl-1.5 max-lg:hidden">
          <Avatar user={{ id: staff.id, displayName: staff.name }} size={24} />
          <span className="truncate font-medium">{staff.name}</span>
        </span>
        <Button
          variant="plain"
          icon={LogOut}
          aria-label="Sign out"
          title="Sign out"
          isLoading={signOut.isPending}
          onClick={() => signOut.mutate()}
        />
      </div>
      {openDialog === 'commands' && <CommandMenu onClose={() => setOpenDialog(null)} />}
      {openDialog === 'shortcuts' && <ShortcutsDialog onClose={() => setOpenDialog(null)} />}
    </header>
  );
}
