import type { ReactElement } from 'react';
import { getDevice } from '#shared/device';
import { gradients } from '#shared/theme';

const DIRECTIONS = {
  diagonal: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  right: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  down: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  up: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
};

interface GradientProps {
  colors?: readonly string[];
  direction?: keyof typeof DIRECTIONS;
}

/** Fills its parent as a background. A rounded parent needs `overflow-hidden`. */
export function Gradient({
  colors = gradients.accent,
  direction = 'diagonal',
}: GradientProps): ReactElement {
  const { GradientView } = getDevice();
  return <GradientView colors={colors} {...DIRECTIONS[direction]} />;
}
