import { consoleRoutes, type StaffSummary } from '@afterglow/contract/moderation';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Outlet } from 'react-router';
import { callApi, CURRENT_STAFF_KEY, isApiError } from '../api/client';
import { SignInPage } from '../features/signIn/SignInPage';
import { ErrorPage } from './ErrorPage';
import { Sidebar } from './Sidebar';

async function fetchCurrentStaff(): Promise<StaffSummary | null> {
  try {
    return await callApi(consoleRoutes.getCurrentStaff);
  } catch (error) {
    if (isApiError(error, 'unauthorized')) return null;
    throw error;
  }
}

export function Shell(): ReactElement | null {
  const { data: staff, isError } = useQuery({
    queryKey: CURRENT_STAFF_KEY,
    queryFn: fetchCurrentStaff,
  });
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

  if (staff === undefined) return isError ? <ErrorPage /> : null;
  if (staff === null) return <SignInPage />;
  return (
    <div className="flex h-dvh">
      <Sidebar staff={staff} />
      <main className="flex min-w-0 flex-1 flex-col overflow-hidden border bg-background md:my-2 md:mr-2 md:rounded-xl">
        {!isOnline && (
          <p role="alert" className="bg-danger-soft px-4 py-1.5 text-center text-danger">
            You’re offline. What you see may be out of date.
          </p>
        )}
        <div className="flex min-h-0 flex-1">
          <Outlet />
        </div>
      </main>
    </div>
  );
}
