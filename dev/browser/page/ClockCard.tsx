import { useMutation, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { advanceClock } from '../devApi';
import { useServerTime } from './useServerTime';

const CLOCK_STEPS = [
  { label: '+1 min', seconds: secondsInMinute },
  { label: '+1 hour', seconds: secondsInHour },
  { label: '+1 day', seconds: secondsInDay },
  { label: '+30 days', seconds: 30 * secondsInDay },
];

export function ClockCard() {
  const queryClient = useQueryClient();
  const serverTime = useServerTime();
  const advance = useMutation({
    mutationFn: advanceClock,
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <section className="card" aria-label="Server clock">
      <h2>Server clock</h2>
      <time dateTime={serverTime}>
        {serverTime ? format(serverTime, 'EEE d MMM yyyy, HH:mm') : '…'}
      </time>
      <div className="button-grid">
        {CLOCK_STEPS.map(({ label, seconds }) => (
          <button key={label} disabled={advance.isPending} onClick={() => advance.mutate(seconds)}>
            {label}
          </button>
        ))}
      </div>
      {advance.error && <p role="alert">{advance.error.message}</p>}
    </section>
  );
}
