import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, translateError } from '#shared/i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error?: unknown;
  /** Implied by an error with the code `network_error`. */
  isOffline?: boolean;
  isCompact?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  error,
  isOffline = false,
  isCompact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorCode = getErrorCode(error);
  const action = {
    label: t('actions.retry'),
    variant: 'glass',
    icon: 'refresh',
    onPress: () => onRetry(),
  } as const;

  if (isOffline || errorCode === 'network_error') {
    // A paused query resumes on reconnection and ignores a retry until then.
    return (
      <EmptyState
        illustration="offline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={isOffline ? undefined : action}
        isCompact={isCompact}
      />
    );
  }
  const isNotFound = errorCode === 'not_found';
  return (
    <EmptyState
      illustration={isNotFound ? 'search' : 'error'}
      title={t(isNotFound ? 'states.notFoundTitle' : 'states.errorTitle')}
      message={translateError(error)}
      action={isNotFound ? undefined : action}
      isCompact={isCompact}
    />
  );
}
