import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const GRADIENTS = {
  hull: { line: [0, 0, 1, 0], stops: { 0: '#dfe6ff', 30: '#fff', 100: '#8f9fe6' } },
  trim: { line: [0, 0, 1, 1], stops: { 0: '#ffa3c0', 100: '#e02a72' } },
  window: { line: [0, 0, 1, 1], stops: { 0: '#9ff0ff', 100: '#2f55e0' } },
  flame: { line: [0, 0, 0, 1], stops: { 0: '#ffe27a', 50: '#ff8a3d', 100: ['#ff4f8b', 0.4] } },
  smoke: { line: [0, 0, 0, 1], stops: { 0: '#fff', 55: '#c9cdf7', 100: ['#8f9fe6', 0] } },
} satisfies Record<string, GradientSpec>;

interface ShapeProps {
  getPaint: (gradientName: keyof typeof GRADIENTS) => string;
}

/** Points down from the origin. */
function FlameShape({ getPaint }: ShapeProps): ReactElement {
  return (
    <>
      <Path d="M-9 0C-16 14-6 28 0 42 6 28 16 14 9 0Z" fill={getPaint('flame')} />
      <Path d="M-5 0C-8 8-3 16 0 23 3 16 8 8 5 0Z" fill="#fffbe0" />
    </>
  );
}

function ShipShape({ getPaint }: ShapeProps): ReactElement {
  return (
    <>
      <Path
        d="M44 55C31 61 26 76 28 93 34 85 41 81 49 80ZM76 55C89 61 94 76 92 93 86 85 79 81 71 80Z"
        fill={getPaint('trim')}
      />
      <Path d="M51 81H69L71 90H49Z" fill="#6571b8" />
      <Path d="M60 2C82 20 85 54 73 83H47C35 54 38 20 60 2Z" fill={getPaint('hull')} />
      <Path
        d="M60 2C68 8.5 73.5 17 77 27Q60 21 43 27C46.5 17 52 8.5 60 2Z"
        fill={getPaint('trim')}
      />
      <Path d="M43.5 73Q60 77 76.5 73L75 78Q60 82 45 78Z" fill="#ffd23f" />
      <Circle cx={60} cy={44} r={11} fill={getPaint('window')} stroke="#6571b8" strokeWidth={3} />
      <Path
        d="M53.5 43A7 7 0 0 1 59 37.5"
        stroke="#fff"
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M60 63C64 70 63 85 60 95 57 85 56 70 60 63Z" fill={getPaint('trim')} />
    </>
  );
}

export function RocketShip({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => <ShipShape getPaint={getPaint} />}
    </Artwork>
  );
}

/** Starts at the center of the canvas, so that scaling keeps it attached to the nozzle. */
export function RocketFlame({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <G transform="translate(60 60)">
          <FlameShape getPaint={getPaint} />
        </G>
      )}
    </Artwork>
  );
}

export function RocketSmoke({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <Path
          d="M24 98A21 21 0 0 1 19 57 22 22 0 0 1 46 37 26 26 0 0 1 94 53 23 23 0 0 1 96 98Z"
          fill={getPaint('smoke')}
        />
      )}
    </Artwork>
  );
}

export function Rocket({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <G transform="translate(60 60) rotate(45) scale(1.1) translate(-60 -65)">
            <G transform="translate(60 89)">
              <FlameShape getPaint={getPaint} />
            </G>
            <ShipShape getPaint={getPaint} />
          </G>
          <Glint x={24} y={22} radius={8} color="#ffe9a8" />
          <Glint x={102} y={92} radius={6} color="#b5ecff" />
        </>
      )}
    </Artwork>
  );
}
