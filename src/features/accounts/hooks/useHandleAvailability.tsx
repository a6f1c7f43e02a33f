import { accountRoutes, handleSchema } from '@afterglow/contract/accounts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '#shared/api';
import { Icon, Spinner, useDebouncedValue, type TextFieldProps } from '#shared/components';
import { accountKeys } from './accountKeys';

interface HandleAvailability {
  isTaken: boolean;
  /** Spread onto the handle's FormField. */
  fieldProps: Omit<TextFieldProps, 'ref'> & { patternMessage: string };
}

/** A failed check blocks nothing, because the server checks again on save. */
export function useHandleAvailability(typedHandle: string): HandleAvailability {
  const { t } = useTranslation('accounts');
  const handle = handleSchema.safeParse(typedHandle).data ?? '';
  const debouncedHandle = useDebouncedValue(handle);
  const { data, isLoading } = useQuery({
    queryKey: accountKeys.handleAvailability(handle),
    queryFn: ({ signal }) => callApi(accountRoutes.checkHandle, { params: { handle } }, { signal }),
    enabled: handle !== '' && handle === debouncedHandle,
  });
  const isTaken = data?.isAvailable === false;

  let trailing: ReactNode = null;
  if (isLoading) trailing = <Spinner />;
  if (data?.isAvailable) trailing = <Icon name="checkmark-circle" color="accent" />;

  return {
    isTaken,
    fieldProps: {
      label: t('handle.label'),
      prefix: '@',
      autoCapitalize: 'none',
      autoCorrect: false,
      hint: data?.isAvailable ? t('handle.available', { handle }) : t('handle.hint'),
      error: isTaken ? t('errors.handle_taken') : undefined,
      patternMessage: t('handle.invalid'),
      trailing,
    },
  };
}
