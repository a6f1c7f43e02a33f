import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';
import { Glint } from './effects';

const PAPER_PATH = 'M60 7C82 7 98 18 98 38 98 58 87 80 80 98H40C33 80 22 58 22 38 22 18 38 7 60 7Z';

const GRADIENTS = {
  halo: { circle: [0.5, 0.5, 0.5], stops: { 0: ['#ffc25c', 0.8], 100: ['#ff8a3d', 0] } },
  paper: {
    circle: [0.5, 0.92, 0.98],
    stops: { 0: '#fffbe0', 30: '#ffd66b', 65: '#ff8f45', 100: '#e8436f' },
  },
  shade: {
    line: [0, 0, 1, 0],
    stops: { 0: ['#b0245c', 0.45], 28: ['#b0245c', 0], 72: ['#b0245c', 0], 100: ['#b0245c', 0.5] },
  },
} satisfies Record<string, GradientSpec>;

export function Lantern({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => (
        <>
          <Circle cx={60} cy={88} r={32} fill={getPaint('halo')} />
          <Path d={PAPER_PATH} fill={getPaint('paper')} />
          <Path d={PAPER_PATH} fill={getPaint('shade')} />
          <Path
            d="M57 7C26 16 34 56 47 95M63 7C94 16 86 56 73 95"
            stroke="#fff3cf"
            strokeOpacity={0.45}
            strokeWidth={1}
            fill="none"
          />
          <Path
            d="M23 30Q60 42 97 30M25 55Q60 66 95 55"
            stroke="#fff3cf"
            strokeOpacity={0.7}
            strokeWidth={1.6}
            strokeDasharray="0.1 4"
            strokeLinecap="round"
            fill="none"
          />
          <Glint x={60} y={48} radius={10} color="#fffbe0" />
          <Glint x={45} y={47.5} radius={4} color="#fffbe0" />
          <Glint x={75} y={47.5} radius={4} color="#fffbe0" />
          <Ellipse cx={60} cy={98} rx={20} ry={6} fill="#ffb347" stroke="#c9502e" strokeWidth={2} />
          <Path d="M60 80C63 87 67 91 67 96A7 6 0 0 1 53 96C53 91 58 88 60 80Z" fill="#fff" />
        </>
      )}
    </Artwork>
  );
}
