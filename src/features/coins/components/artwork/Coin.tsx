import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const GRADIENTS = {
  rim: { line: [0.15, 0, 0.85, 1], stops: { 0: '#fff6b8', 45: '#ffd700', 100: '#d98a00' } },
  face: { line: [0.15, 0, 0.85, 1], stops: { 0: '#e69a00', 100: '#ffd23f' } },
} satisfies Record<string, GradientSpec>;

export function Coin({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Circle cx={60} cy={63} r={56} fill="#a86400" />
          <Circle cx={60} cy={58} r={56} fill={getPaint('rim')} />
          <Circle cx={60} cy={58} r={43} fill={getPaint('face')} />
          <Glint x={61} y={61} radius={33} color="#c27a00" />
          <Glint x={60} y={58} radius={33} color="#fffbe0" />
          <Path
            d="M14 40A49.5 49.5 0 0 1 44 11"
            stroke="#fff"
            strokeOpacity={0.8}
            strokeWidth={3}
            strokeLinecap="round"
            fill="none"
          />
        </>
      )}
    </Artwork>
  );
}
