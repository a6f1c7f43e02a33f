import type { ReactElement } from 'react';
import type { Option } from '../labels';

interface SegmentedControlProps {
  label: string;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function SegmentedControl({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps): ReactElement {
  return (
    <div
      role="group"
      aria-label={label}
      className="flex w-fit flex-wrap rounded-2xl bg-background-deep p-0.5"
    >
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className="h-7 rounded-full px-2.5 text-xs font-medium text-muted transition-colors hover:text-foreground aria-pressed:bg-surface-highest aria-pressed:text-foreground"
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
