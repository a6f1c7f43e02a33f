import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { ServerContext } from '../../context';
import type { Sweep } from '../../jobs';
import { deleteFollowsEndedBefore } from './follows.queries';

const ENDED_FOLLOW_RETENTION_MS = DAY_MS;

export function createEndedFollowsSweep({ db, clock }: ServerContext): Sweep {
  return {
    name: 'people.deleteEndedFollows',
    intervalMs: HOUR_MS,
    run: () =>
      deleteFollowsEndedBefore(db, addMilliseconds(clock.now(), -ENDED_FOLLOW_RETENTION_MS)),
  };
}
