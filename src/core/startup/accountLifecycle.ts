import { showToast } from '#shared/components';
import { i18n } from '#shared/i18n';
import { outbox } from '#shared/outbox';
import { openPersistedCache, type PersistedCache } from '#shared/query';
import type { AccountLifecycle } from '#shared/session';
import { FEATURES } from '../features';

export function createAccountLifecycle(): AccountLifecycle {
  let cache: PersistedCache | undefined;

  return {
    async openAccount(storage) {
      await outbox.open({
        storage,
        handlers: FEATURES.flatMap(feature => feature.outboxHandlers ?? []),
        freeStorage: async () => cache?.evict(),
        onStorageError: () => showToast(i18n.t('shell:storageFull'), { kind: 'error' }),
      });
      cache = await openPersistedCache(storage);
    },
    async closeAccount(reason) {
      if (reason === 'signedOut') await outbox.discardAll();
      await Promise.all([outbox.close(), cache?.close()]);
    },
  };
}
