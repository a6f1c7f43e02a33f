import { CloudAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function ErrorPage(): ReactElement {
  return (
    <main className="flex h-dvh">
      <EmptyState
        icon={CloudAlert}
        title="The console couldn’t load"
        message="Check your connection and reload the page. The decisions you have made are saved."
        action={<Button onClick={() => window.location.reload()}>Reload</Button>}
      />
    </main>
  );
}
