import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const GRADIENTS = {
  outer: { line: [0, 0, 0, 1], stops: { 0: '#c9a8ff', 100: '#5b45d6' } },
  middle: { line: [0, 0, 0, 1], stops: { 0: '#f5b0ff', 100: '#9a4fe0' } },
  inner: { line: [0, 0, 0, 1], stops: { 0: '#ffd0e6', 100: '#ec559f' } },
  center: { line: [0, 0, 0, 1], stops: { 0: '#fff5fa', 50: '#ffb3cf', 100: '#ffdf9e' } },
  leaf: { line: [0, 0, 0, 1], stops: { 0: '#7fe3f0', 100: '#2a74c9' } },
} satisfies Record<string, GradientSpec>;

interface PetalSpec {
  angle: number;
  gradientName: keyof typeof GRADIENTS;
}

/** From back to front. */
export const LOTUS_PETALS: PetalSpec[] = [
  { angle: -76, gradientName: 'outer' },
  { angle: 76, gradientName: 'outer' },
  { angle: -51, gradientName: 'middle' },
  { angle: 51, gradientName: 'middle' },
  { angle: -26, gradientName: 'inner' },
  { angle: 26, gradientName: 'inner' },
  { angle: 0, gradientName: 'center' },
];

/** Points up from the origin. Petals shorten as their angle grows. */
function PetalShape({ angle, fill }: { angle: number; fill: string }): ReactElement {
  return (
    <G transform={`scale(${1 - Math.abs(angle) / 400})`}>
      <Path
        d="M0 0C-24-14-22-48 0-72 22-48 24-14 0 0Z"
        fill={fill}
        stroke="#fff"
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
      <Path
        d="M0-6V-52M-3-8C-10-20-11-32-8-44M3-8C10-20 11-32 8-44"
        stroke="#fff"
        strokeOpacity={0.4}
        strokeWidth={0.8}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

function LeafShapes({ fill }: { fill: string }): ReactElement {
  return (
    <Path d="M0-2C-14-9-38-6-50 7-34 17-10 14 0 2 10 14 34 17 50 7 38-6 14-9 0-2Z" fill={fill} />
  );
}

// A single part has its base at the center of the canvas, so that a view can rotate it there.
const PART_TRANSFORM = 'translate(60 60) scale(0.8)';

export function LotusPetal({ size, angle, gradientName }: ArtworkProps & PetalSpec): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <G transform={PART_TRANSFORM}>
          <PetalShape angle={angle} fill={getPaint(gradientName)} />
        </G>
      )}
    </Artwork>
  );
}

export function LotusLeaves({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <G transform={PART_TRANSFORM}>
          <LeafShapes fill={getPaint('leaf')} />
        </G>
      )}
    </Artwork>
  );
}

export function Lotus({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <G transform="translate(60 92)">
            <LeafShapes fill={getPaint('leaf')} />
            {LOTUS_PETALS.map(({ angle, gradientName }) => (
              <G key={angle} transform={`rotate(${angle})`}>
                <PetalShape angle={angle} fill={getPaint(gradientName)} />
              </G>
            ))}
          </G>
          <Glint x={100} y={19} radius={8} color="#ffe9a8" />
          <Circle cx={22} cy={20} r={2} fill="#ffc9d9" />
        </>
      )}
    </Artwork>
  );
}
