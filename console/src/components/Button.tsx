import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Kbd } from './Kbd';
import { useShortcut } from './useShortcut';

const VARIANT_CLASS_NAMES = {
  primary: 'bg-accent bg-gradient-to-br from-accent to-accent-strong font-semibold text-on-accent',
  glass: 'bg-glass-strong font-medium',
  danger: 'bg-danger-soft font-medium text-danger',
  plain: 'font-medium text-secondary hover:bg-glass',
};

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'ref'> {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  icon?: LucideIcon;
  /** A single key that presses the button. */
  shortcut?: string;
  isLoading?: boolean;
}

export function Button({
  variant = 'glass',
  icon,
  shortcut,
  isLoading,
  disabled,
  className,
  children,
  ...props
}: ButtonProps): ReactElement {
  const buttonRef = useRef<HTMLButtonElement>(null);
  useShortcut(shortcut, () => buttonRef.current?.click());
  const Icon = isLoading ? LoaderCircle : icon;

  return (
    <button
      ref={buttonRef}
      type="button"
      aria-keyshortcuts={shortcut}
      disabled={disabled || isLoading}
      className={clsx(
        'inline-flex min-h-8 min-w-8 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-full transition hover:brightness-110 disabled:opacity-60 motion-safe:active:scale-[0.97]',
        children && 'px-3.5',
        VARIANT_CLASS_NAMES[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={15} className={clsx(isLoading && 'animate-spin')} />}
      {children}
      {shortcut && children && (
        <span aria-hidden className="flex max-md:hidden">
          <Kbd>{shortcut}</Kbd>
        </span>
      )}
    </button>
  );
}
