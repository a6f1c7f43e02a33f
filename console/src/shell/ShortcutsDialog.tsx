import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Kbd } from '../components/Kbd';
import { Section } from '../components/Section';
import { areShortcutsEnabled, setShortcutsEnabled } from '../components/useShortcut';
import { COMMAND_MENU_KEYS, DESTINATIONS } from './navigation';

const SHORTCUT_GROUPS = {
  Review: [
    { shortcut: 'j', label: 'Next case' },
    { shortcut: 'k', label: 'Previous case' },
    { shortcut: 'd', label: 'Dismiss' },
    { shortcut: 'h', label: 'Hide, close or end' },
    { shortcut: 's', label: 'Suspend the author' },
    { shortcut: 'u', label: 'Uphold without removing' },
    { shortcut: 'r', label: 'Restore or reopen' },
    { shortcut: 'b', label: 'Blur or show media' },
    { shortcut: 'w', label: 'Watch the live' },
    { shortcut: 'Enter', label: 'Confirm' },
  ],
  Navigate: [
    ...DESTINATIONS,
    { shortcut: COMMAND_MENU_KEYS, label: 'Search everywhere' },
    { shortcut: '/', label: 'Search this page' },
  ],
};

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog label="Keyboard shortcuts" onClose={onClose}>
      <div className="grid gap-5 p-6">
        <div className="flex items-center justify-between">
          <h2 className="font-display text-lg font-bold">Keyboard shortcuts</h2>
          <Button variant="plain" icon={X} aria-label="Close" onClick={onClose} />
        </div>
        <div className="grid gap-8 sm:grid-cols-2">
          {Object.entries(SHORTCUT_GROUPS).map(([title, shortcuts]) => (
            <Section key={title} title={title}>
              <dl className="grid gap-2 text-secondary">
                {shortcuts.map(({ shortcut, label }) => (
                  <div key={shortcut} className="flex justify-between gap-2">
                    <dt>{label}</dt>
                    <dd className="flex">
                      <Kbd>{shortcut}</Kbd>
                    </dd>
                  </div>
                ))}
              </dl>
            </Section>
          ))}
        </div>
        <label className="flex items-center gap-2 border-t pt-4">
          <input
            type="checkbox"
            defaultChecked={areShortcutsEnabled()}
            onChange={event => setShortcutsEnabled(event.target.checked)}
          />
          Use single-key shortcuts
        </label>
      </div>
    </Dialog>
  );
}
