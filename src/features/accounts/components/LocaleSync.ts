import { accountRoutes, regionSchema } from '@afterglow/contract/accounts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountry, getTimeZone } from 'react-native-localize';
import { callApi } from '#shared/api';
import { useIsOnline } from '#shared/connectivity';
import { getLanguage } from '#shared/i18n';
import { getCurrentUser, updateCurrentUser } from '#shared/session';

async function sendLocaleIfChanged(): Promise<void> {
  const user = getCurrentUser();
  const language = getLanguage();
  const timeZone = getTimeZone();
  const region = regionSchema.safeParse(getCountry()).data;
  const isRegionChanged = region !== undefined && region !== user.region;
  if (language === user.language && timeZone === user.timeZone && !isRegionChanged) return;
  updateCurrentUser(
    await callApi(accountRoutes.updateMe, { body: { language, timeZone, region } }),
  );
}

/** The server needs the locale for mail, pushes, the companion's day and crisis contacts. */
export function LocaleSync(): null {
  const { i18n } = useTranslation();
  const isOnline = useIsOnline();

  // Not keyed on the user record: two phones with different locales would overwrite each other
  // in a loop. A failed request is repeated on the next start or reconnect.
  useEffect(() => {
    if (isOnline) sendLocaleIfChanged().catch(() => undefined);
  }, [i18n.language, isOnline]);

  return null;
}
