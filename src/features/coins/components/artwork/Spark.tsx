import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const STAR_PATH = 'M60 4C65 39 77 54 110 60 77 66 65 81 60 116 55 81 43 66 10 60 43 54 55 39 60 4Z';

const GRADIENTS = {
  star: { circle: [0.5, 0.5, 0.5], stops: { 0: '#fffdf0', 35: '#ffe27a', 100: '#ff8a3d' } },
  rays: { circle: [0.5, 0.5, 0.5], stops: { 30: '#ff8fb8', 100: '#9a7bff' } },
  core: { circle: [0.5, 0.5, 0.5], stops: { 0: '#fff', 100: ['#fff', 0] } },
} satisfies Record<string, GradientSpec>;

export function Spark({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Path d="M28 28 60 46 92 28 74 60 92 92 60 74 28 92 46 60Z" fill={getPaint('rays')} />
          <Path d={STAR_PATH} fill={getPaint('star')} />
          <Path
            d="M60 60V4C62 21 66 34 74 43ZM60 60H110C94 63 82 68 74 77ZM60 60V116C58 99 54 86 46 77ZM60 60H10C26 57 38 52 46 43Z"
            fill="#f0642d"
            opacity={0.3}
          />
          <Circle cx={60} cy={60} r={17} fill={getPaint('core')} />
          <Glint x={101} y={17} radius={9} color="#ffe9a8" />
          <Glint x={18} y={101} radius={7} color="#ffc9d9" />
          <Circle cx={19} cy={20} r={2} fill="#d9c2ff" />
          <Circle cx={102} cy={100} r={2} fill="#ffe9a8" />
        </>
      )}
    </Artwork>
  );
}
