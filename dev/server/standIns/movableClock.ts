import { Router } from 'express';
import { z } from 'zod';
import { DAY_MS, SECOND_MS, type Clock } from '../../../backend/src/clock';
import { sql } from '../../../backend/src/db';
import { parseInput } from '../../../backend/src/errors';
import { defineBusEvent } from '../../../backend/src/events';
import { getBackdateMs } from '../sampleData/backdating';
import type { StandIn } from './standIn';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;
const advanceSchema = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });
const clockMovedEvent = defineBusEvent<{ clockOffsetMs: number }>('dev.clockMoved');

export function createMovableClock(initialOffsetMs: number): StandIn<Clock> {
  let offsetMs = initialOffsetMs;
  const clock: Clock = { now: () => new Date(Date.now() + offsetMs - getBackdateMs()) };

  return {
    adapter: clock,
    createRouter({ context: { db, bus }, runSweeps }) {
      bus.subscribe(
        clockMovedEvent,
        ({ clockOffsetMs }) => (offsetMs = Math.max(offsetMs, clockOffsetMs)),
      );
      return Router().post('/clock', async (request, response) => {
        const { advanceSeconds } = parseInput(advanceSchema, request.body);
        const state = await db.queryOne<{ clockOffsetMs: number }>(sql`
          UPDATE dev_state SET clock_offset_ms = clock_offset_ms + ${advanceSeconds * SECOND_MS}
          RETURNING clock_offset_ms`);
        await bus.publish(db, clockMovedEvent, state);
        await runSweeps();
        response.json({ now: clock.now() });
      });
    },
  };
}
