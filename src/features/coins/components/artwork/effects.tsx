import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps } from './Artwork';

export interface TintedArtworkProps extends ArtworkProps {
  color: string;
}

interface GlintProps {
  x: number;
  y: number;
  radius: number;
  color?: string;
}

/** A four-pointed star inside another artwork. */
export function Glint({ x, y, radius, color = '#fff' }: GlintProps): ReactElement {
  return (
    <Path
      d="M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10Z"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={color}
    />
  );
}

export function Twinkle({ size, color }: TintedArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={{}}>
      {() => <Glint x={60} y={60} radius={60} color={color} />}
    </Artwork>
  );
}

export function Glow({ size, color }: TintedArtworkProps): ReactElement {
  return (
    <Artwork
      size={size}
      gradients={{
        glow: {
          circle: [0.5, 0.5, 0.5],
          stops: { 0: [color, 0.7], 35: [color, 0.32], 70: [color, 0.08], 100: [color, 0] },
        },
      }}
    >
      {getPaint => <Circle cx={60} cy={60} r={60} fill={getPaint('glow')} />}
    </Artwork>
  );
}

export function Ring({ size, color }: TintedArtworkProps): ReactElement {
  return (
    <Artwork
      size={size}
      gradients={{
        ring: {
          circle: [0.5, 0.5, 0.5],
          stops: { 72: [color, 0], 95: [color, 0.3], 98: color, 100: [color, 0] },
        },
      }}
    >
      {getPaint => <Circle cx={60} cy={60} r={60} fill={getPaint('ring')} />}
    </Artwork>
  );
}
