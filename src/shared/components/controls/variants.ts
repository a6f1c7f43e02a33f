import type { ColorName } from '#shared/theme';

export const BUTTON_VARIANTS = {
  gradient: { className: 'bg-accent-strong', contentColor: 'onAccent' },
  glass: { className: 'bg-glass-strong', contentColor: 'foreground' },
  outline: { className: 'border border-outline', contentColor: 'foreground' },
  danger: { className: 'bg-danger-soft', contentColor: 'danger' },
  /** For controls on top of photos and video. */
  scrim: { className: 'bg-scrim', contentColor: 'white' },
  plain: { className: '', contentColor: 'accent' },
} as const satisfies Record<string, { className: string; contentColor: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
