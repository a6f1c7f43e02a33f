import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Option } from '../labels';

interface FilterSelectProps {
  label: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterSelect({
  label,
  allLabel,
  options,
  value = '',
  onChange,
}: FilterSelectProps): ReactElement {
  return (
    <span
      className={clsx(
        'relative flex min-w-0 items-center',
        value ? 'text-accent' : 'text-secondary',
      )}
    >
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
        className="h-8 w-full max-w-48 appearance-none truncate rounded-full border border-glass-strong bg-background pl-3 pr-8 font-medium hover:bg-surface"
      >
        <option value="">{allLabel}</option>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown size={14} className="pointer-events-none absolute right-3" />
    </span>
  );
}
