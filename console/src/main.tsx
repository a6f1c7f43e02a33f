import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';
import { colors } from '../../src/shared/theme';
import { queryClient } from './api/client';
import { LOGO_URL } from './components/Wordmark';
import { router } from './shell/router';
import './styles.css';

const TOAST_STYLE = {
  background: colors.surfaceHigh,
  borderColor: colors.glassStrong,
  color: colors.foreground,
  fontFamily: 'Inter',
};

document.querySelector('link[rel="icon"]')?.setAttribute('href', LOGO_URL);

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <RouterProvider router={router} />
    <Toaster
      theme="dark"
      offset={{ bottom: 80 }}
      mobileOffset={{ bottom: 104 }}
      toastOptions={{ style: TOAST_STYLE }}
    />
  </QueryClientProvider>,
);
