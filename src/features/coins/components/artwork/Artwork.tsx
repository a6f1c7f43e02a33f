import { useId, type ReactElement, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

export interface ArtworkProps {
  size: number;
}

/** Keyed by offset in percent. */
type GradientStops = Record<number, string | [color: string, opacity: number]>;

/** Coordinates are fractions of the filled shape's bounding box. */
export type GradientSpec = { stops: GradientStops } & (
  | { line: [x1: number, y1: number, x2: number, y2: number] }
  | { circle: [cx: number, cy: number, radius: number] }
);

interface CanvasProps<Name extends string> extends ArtworkProps {
  gradients: Record<Name, GradientSpec>;
  children: (getPaint: (gradientName: Name) => string) => ReactNode;
}

function renderGradient(id: string, gradient: GradientSpec): ReactElement {
  const stops = Object.entries(gradient.stops).map(([offset, stop]) => {
    const [color, opacity] = typeof stop === 'string' ? [stop, 1] : stop;
    return <Stop key={offset} offset={`${offset}%`} stopColor={color} stopOpacity={opacity} />;
  });
  if ('circle' in gradient) {
    const [cx, cy, radius] = gradient.circle.map(toPercentage);
    return (
      <RadialGradient key={id} id={id} cx={cx} cy={cy} fx={cx} fy={cy} r={radius}>
        {stops}
      </RadialGradient>
    );
  }
  const [x1, y1, x2, y2] = gradient.line.map(toPercentage);
  return (
    <LinearGradient key={id} id={id} x1={x1} y1={y1} x2={x2} y2={y2}>
      {stops}
    </LinearGradient>
  );
}

function toPercentage(fraction: number): string {
  return `${fraction * 100}%`;
}

/** A square canvas of 120 units. */
export function Artwork<Name extends string>({
  size,
  gradients,
  children,
}: CanvasProps<Name>): ReactElement {
  const idPrefix = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        {Object.entries<GradientSpec>(gradients).map(([name, gradient]) =>
          renderGradient(idPrefix + name, gradient),
        )}
      </Defs>
      {children(gradientName => `url(#${idPrefix}${gradientName})`)}
    </Svg>
  );
}
