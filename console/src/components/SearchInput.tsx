import { Search } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';
import { useShortcut } from './useShortcut';

export const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  useShortcut('/', () => inputRef.current?.select());

  // `value` comes back through the URL trimmed and late, so it must not overwrite typing.
  useEffect(() => {
    const input = inputRef.current;
    if (input && input !== document.activeElement) input.value = value;
  }, [value]);

  return (
    <span className="relative flex w-72 max-w-full items-center">
      <Search size={14} className="pointer-events-none absolute left-3 text-muted" />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        onChange={event => onChange(event.target.value)}
        className="field h-8 rounded-full pl-8"
      />
    </span>
  );
}
