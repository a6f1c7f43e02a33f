import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const GRADIENTS = {
  gold: { line: [0.2, 0, 0.7, 1], stops: { 0: '#fff6b8', 50: '#ffcf33', 100: '#e08a00' } },
  band: {
    line: [0, 0, 1, 0],
    stops: { 0: '#d98a00', 35: '#fff1a0', 70: '#ffc61f', 100: '#c27400' },
  },
  back: { line: [0, 0, 0, 1], stops: { 0: '#f0a81c', 100: '#7a3f00' } },
  pearl: { circle: [0.35, 0.3, 0.75], stops: { 0: '#fff', 60: '#ffe6f0', 100: '#c9a8ff' } },
  ruby: { line: [0, 0, 1, 1], stops: { 0: '#ff9ec4', 100: '#c8105e' } },
  sapphire: { line: [0, 0, 1, 1], stops: { 0: '#9ff0ff', 100: '#2f55e0' } },
} satisfies Record<string, GradientSpec>;

const PEARLS = [
  { cx: 34, cy: 30, r: 4.5 },
  { cx: 86, cy: 30, r: 4.5 },
  { cx: 10, cy: 40, r: 6 },
  { cx: 110, cy: 40, r: 6 },
  { cx: 60, cy: 18, r: 7.5 },
];

const RAY_COUNT = 14;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
  const corners = [rayIndex, rayIndex + 0.45].map(position => {
    const angle = (2 * Math.PI * position) / RAY_COUNT;
    return `${(60 + 60 * Math.cos(angle)).toFixed(1)} ${(60 + 60 * Math.sin(angle)).toFixed(1)}`;
  });
  return `M60 60 ${corners.join(' ')}Z`;
}).join('');

export function Crown({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Path d="M26 80 34 31Q44 54 60 58 76 54 86 31L94 80Z" fill={getPaint('back')} />
          <Ellipse cx={60} cy={99} rx={37} ry={8} fill="#8a4b00" />
          <Path
            d="M22 88 10 42C22 58 32 65 40 64 49 58 56 40 60 21 64 40 71 58 80 64 88 65 98 58 110 42L98 88Z"
            fill={getPaint('gold')}
            stroke="#fff6b8"
            strokeWidth={1}
            strokeLinejoin="round"
          />
          <Path
            d="M60 21C64 40 71 58 80 64L77 86H60ZM110 42 98 88H90ZM10 42C22 58 32 65 40 64L43 86H30Z"
            fill="#c26a00"
            opacity={0.22}
          />
          <Path
            d="M21 85Q60 76 99 85C102 89 101 96 97 100Q60 91 23 100C19 96 18 89 21 85Z"
            fill={getPaint('band')}
            stroke="#b86a00"
            strokeWidth={0.8}
          />
          <Path
            d="M60 48 70 62 60 76 50 62Z"
            fill={getPaint('ruby')}
            stroke="#fff6b8"
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d="M60 49V62H51Z" fill="#fff" opacity={0.45} />
          <Circle cx={37} cy={90} r={3.6} fill={getPaint('ruby')} />
          <Ellipse cx={60} cy={88} rx={6.5} ry={4.2} fill={getPaint('sapphire')} />
          <Circle cx={83} cy={90} r={3.6} fill={getPaint('ruby')} />
          {PEARLS.map(pearl => (
            <Circle key={pearl.cx} {...pearl} fill={getPaint('pearl')} />
          ))}
          <Glint x={96} y={68} radius={9} />
        </>
      )}
    </Artwork>
  );
}

export function CrownRays({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork
      size={size}
      gradients={{
        rays: { circle: [0.5, 0.5, 0.5], stops: { 10: ['#ffe27a', 0.8], 95: ['#ffb347', 0] } },
      }}
    >
      {getPaint => <Path d={RAYS_PATH} fill={getPaint('rays')} />}
    </Artwork>
  );
}
