import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint, type TintedArtworkProps } from './effects';

const HEART_PATH =
  'M60 33C55 22 46 16 35 16 19 16 8 29 8 45 8 72 38 94 56 106Q60 109 64 106C82 94 112 72 112 45 112 29 101 16 85 16 74 16 65 22 60 33Z';

const GRADIENTS = {
  body: {
    circle: [0.32, 0.22, 0.9],
    stops: { 0: '#ffb8d2', 35: '#ff5c95', 75: '#dc1f6e', 100: '#8f1665' },
  },
  reflection: { line: [1, 0, 0, 1], stops: { 0: ['#ffc9a8', 0.9], 100: ['#ff8fb8', 0.1] } },
  gloss: { line: [0.3, 0, 0.6, 1], stops: { 0: ['#fff', 0.9], 100: ['#fff', 0] } },
} satisfies Record<string, GradientSpec>;

export function Heart({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Path d={HEART_PATH} fill={getPaint('body')} />
          <Path
            d="M107 42C109 66 84 87 62 101 82 83 102 65 107 42Z"
            fill={getPaint('reflection')}
          />
          <Path
            d="M15 48C13 33 22 22 35 22 43 22 49 26 52 33 38 32 24 40 19 57Q16 53 15 48Z"
            fill={getPaint('gloss')}
          />
          <Ellipse cx={84} cy={29} rx={13} ry={7} fill={getPaint('gloss')} opacity={0.55} />
          <Glint x={105} y={20} radius={11} />
          <Glint x={19} y={94} radius={7} color="#ffc9d9" />
        </>
      )}
    </Artwork>
  );
}

export function FlatHeart({ size, color }: TintedArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={{}}>
      {() => <Path d={HEART_PATH} fill={color} />}
    </Artwork>
  );
}
