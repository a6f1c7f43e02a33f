import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Artwork, type ArtworkProps, type GradientSpec } from './Artwork';

const GRADIENTS = {
  edge: { line: [0, 1, 1, 0], stops: { 0: '#3b3fd1', 100: '#7a5cff' } },
  forewing: { circle: [0, 1, 1.3], stops: { 0: '#f2feff', 40: '#6fe0ff', 100: '#4a7dff' } },
  hindwing: { circle: [0, 0, 1.3], stops: { 0: '#e6f9ff', 40: '#c0a2ff', 90: '#ff7fbf' } },
} satisfies Record<string, GradientSpec>;

const WING_SPOTS = [
  { cx: 109, cy: 23, r: 2 },
  { cx: 110, cy: 31, r: 1.7 },
  { cx: 107.5, cy: 39, r: 1.5 },
  { cx: 104.5, cy: 47, r: 1.3 },
  { cx: 99, cy: 55, r: 1.1 },
  { cx: 97, cy: 78, r: 1.3 },
  { cx: 95, cy: 87, r: 1.5 },
  { cx: 89, cy: 95, r: 1.7 },
];

export function Butterfly({ size }: ArtworkProps): ReactElement {
  return (
    <Artwork size={size} gradients={GRADIENTS}>
      {getPaint => {
        const rightHalf = (
          <>
            <Path
              d="M61 61C80 56 101 63 101 79 101 88 96 93 94 98 93 103 97 107 94 110 89 111 88 102 82 100 68 97 62 80 61 61Z"
              fill={getPaint('edge')}
            />
            <Path
              d="M63 63C78 61 94 66 94 79 93 88 88 94 82 93 71 90 65 78 63 63Z"
              fill={getPaint('hindwing')}
            />
            <Path
              d="M61 54C69 32 88 16 107 15 117 15 116 28 112 38 108 48 107 60 95 63 84 66 70 64 61 62Z"
              fill={getPaint('edge')}
            />
            <Path
              d="M63 55C71 36 87 22 101 20 108 20 106 30 103 37 100 46 99 54 91 58 82 61 71 61 63 60Z"
              fill={getPaint('forewing')}
            />
            <Path
              d="M63 58Q80 36 103 22M63 58Q84 44 103 38M63 59Q82 53 97 53M63 63Q82 68 94 79M63 63Q76 76 85 93"
              stroke="#3b3fd1"
              strokeOpacity={0.45}
              strokeWidth={0.9}
              fill="none"
            />
            {WING_SPOTS.map(spot => (
              <Circle key={spot.cy} {...spot} fill="#fff" />
            ))}
            <Path
              d="M61 43C62 34 65 27 71 23"
              stroke="#ffe9a8"
              strokeWidth={1.2}
              strokeLinecap="round"
              fill="none"
            />
            <Circle cx={71} cy={23} r={2} fill="#ffe9a8" />
          </>
        );
        return (
          <>
            {rightHalf}
            <G transform="translate(120 0) scale(-1 1)">{rightHalf}</G>
            <Path
              d="M60 47C66 49 65 62 63 66 64 74 62 84 60 88 58 84 56 74 57 66 55 62 54 49 60 47Z"
              fill="#ffdf9e"
            />
            <Circle cx={60} cy={45} r={3.8} fill="#fff3cf" />
          </>
        );
      }}
    </Artwork>
  );
}
