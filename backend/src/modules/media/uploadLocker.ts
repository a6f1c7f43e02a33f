import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Lock, Locker, RequestRelease } from '@tus/server';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { defineBusEvent } from '../../events';
import { startPeriodicTask } from '../../jobs';
import { acquireLease, releaseLease } from './uploads.queries';

const LEASE_DURATION_MS = 6000;
const LEASE_RENEWAL_INTERVAL_MS = 2000;
const ACQUIRE_RETRY_DELAY_MS = 200;
const ACQUIRE_TIMEOUT_MS = 2 * LEASE_DURATION_MS;

const releaseRequestedEvent = defineBusEvent<{ mediaId: string }>('media.releaseRequested');

/**
 * Lets one request at a time, on any server, use an upload. A resuming client asks the holder to
 * stop, because the holder is usually that client's own dead connection.
 */
export function createUploadLocker({ db, bus, logger }: ServerContext): Locker {
  const releaseCallbacks = new Map<string, RequestRelease>();
  bus.subscribe(releaseRequestedEvent, ({ mediaId }) => releaseCallbacks.get(mediaId)?.());

  function createLock(mediaId: string): Lock {
    const lockId = randomUUID();
    const tryAcquire = (): Promise<boolean> => acquireLease(db, mediaId, lockId, LEASE_DURATION_MS);
    let stopRenewal: (() => Promise<void>) | undefined;

    return {
      async lock(signal, requestRelease) {
        const timeoutSignal = AbortSignal.timeout(ACQUIRE_TIMEOUT_MS);
        while (!(await tryAcquire())) {
          if (signal.aborted || timeoutSignal.aborted) throw new AppError('upload_locked');
          await bus.publish(db, releaseRequestedEvent, { mediaId });
          await sleep(ACQUIRE_RETRY_DELAY_MS);
        }
        releaseCallbacks.set(mediaId, requestRelease);
        stopRenewal = startPeriodicTask(logger, {
          name: 'media.renewUploadLease',
          intervalMs: LEASE_RENEWAL_INTERVAL_MS,
          async run() {
            if (!(await tryAcquire())) await requestRelease();
          },
        });
      },

      async unlock() {
        releaseCallbacks.delete(mediaId);
        await stopRenewal?.();
        await releaseLease(db, mediaId, lockId);
      },
    };
  }

  return { newLock: createLock };
}
