import type { Priority } from '@afterglow/contract/moderation';
import { OctagonAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { PRIORITY_LABELS } from '../../labels';

const BAR_HEIGHTS = [5, 9, 13];
const FILLED_BAR_COUNTS = { low: 1, medium: 2, high: 3 };

export function PriorityIcon({ priority }: { priority: Priority }): ReactElement {
  const label = PRIORITY_LABELS[priority];
  if (priority === 'urgent') {
    return (
      <OctagonAlert role="img" aria-label={label} size={16} className="shrink-0 text-danger" />
    );
  }
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox="0 0 16 16"
      className="size-4 shrink-0 fill-secondary"
    >
      {BAR_HEIGHTS.map((height, index) => (
        <rect
          key={height}
          x={1.5 + index * 5}
          y={14 - height}
          width={3}
          height={height}
          rx={1}
          opacity={index < FILLED_BAR_COUNTS[priority] ? 1 : 0.25}
        />
      ))}
    </svg>
  );
}
