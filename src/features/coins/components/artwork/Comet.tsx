import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const GRADIENTS = {
  outerTail: {
    line: [0, 1, 1, 0],
    stops: { 10: '#558dff', 50: ['#a06bff', 0.9], 95: ['#ff8fb8', 0.1] },
  },
  innerTail: {
    line: [0, 1, 1, 0],
    stops: { 15: '#e8fdff', 45: ['#6fe0ff', 0.9], 100: ['#6fe0ff', 0] },
  },
  halo: { circle: [0.5, 0.5, 0.5], stops: { 45: ['#6fe0ff', 0.7], 100: ['#558dff', 0] } },
  head: { circle: [0.42, 0.55, 0.6], stops: { 0: '#fff', 55: '#e2fbff', 100: '#7fd8ff' } },
} satisfies Record<string, GradientSpec>;

export function Comet({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Circle cx={36} cy={84} r={35} fill={getPaint('halo')} />
          <Path
            d="M20 68C36 50 58 32 82 16L69 36C84 24 100 13 117 3 107 20 96 36 84 51L104 38C88 62 70 84 52 100A22.6 22.6 0 0 1 20 68Z"
            fill={getPaint('outerTail')}
          />
          <Path
            d="M24 72C44 53 74 34 102 18 86 46 67 76 48 96A17 17 0 0 1 24 72Z"
            fill={getPaint('innerTail')}
          />
          <Path
            d="M50 70 84 36M44 64 62 48M56 76 70 60"
            stroke="#fff"
            strokeOpacity={0.6}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
          <Circle cx={36} cy={84} r={15} fill={getPaint('head')} />
          <Glint x={36} y={84} radius={27} />
          <Glint x={34} y={28} radius={8} color="#b5ecff" />
          <Glint x={97} y={82} radius={7} color="#ffc9d9" />
          <Circle cx={55} cy={15} r={1.6} fill="#d9c2ff" />
          <Circle cx={80} cy={100} r={1.8} fill="#b5ecff" />
        </>
      )}
    </Artwork>
  );
}
