import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DevPage } from './DevPage';
import './page.css';
import './phoneFrame.css';

export function renderDevPage(): void {
  createRoot(document.getElementById('root') as HTMLElement).render(
    <QueryClientProvider client={new QueryClient()}>
      <DevPage />
    </QueryClientProvider>,
  );
}
