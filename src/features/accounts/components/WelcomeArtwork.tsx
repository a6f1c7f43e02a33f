import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '#shared/theme';

const WIDTH = 390;
const HEIGHT = 520;
const CENTER_X = WIDTH / 2;
const HORIZON_Y = 410;

const STARS = [
  [34, 70, 1],
  [120, 38, 1.2],
  [250, 84, 1],
  [344, 48, 1.3],
  [76, 140, 0.9],
  [212, 160, 1],
  [300, 182, 1.4],
  [358, 226, 1],
  [28, 236, 1.2],
  [104, 252, 0.8],
  [254, 236, 0.8],
  [332, 288, 0.9],
  [58, 304, 0.8],
] as const;
const REFLECTION_WIDTHS = [188, 140, 100, 60, 26];
const FAR_HILLS_PATH = 'M0 362q30-22 62 2t74 46H0ZM390 348q-34-8-62 22t-78 40h140Z';
const NEAR_HILLS_PATH = 'M0 388q26-12 50 4t52 18H0ZM390 382q-28-6-50 10t-56 18h106Z';
const BIRDS_PATH = 'M272 292q6-6 11 1q6-6 12-2M300 312q4-4 8 1q4-4 9-1M62 336q4-5 8 0q4-5 9-2';

/** A sun setting into the sea. Covers its parent, crops the sky first, and fades out below it. */
export function WelcomeArtwork(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-0 -bottom-10 top-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="welcomeSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={colors.backgroundDeep} />
            <Stop offset="0.62" stopColor="#1c2670" />
            <Stop offset="0.86" stopColor="#5b4bb0" />
            <Stop offset="1" stopColor="#d884b8" />
          </LinearGradient>
          <RadialGradient
            id="welcomeGlow"
            cx={CENTER_X}
            cy={HORIZON_Y}
            r="200"
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0.3" stopColor="#ffb3c7" stopOpacity="0.6" />
            <Stop offset="1" stopColor="#9a7bff" stopOpacity="0" />
          </RadialGradient>
          <LinearGradient id="welcomeSun" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#fff1e0" />
            <Stop offset="0.55" stopColor="#ffb0c8" />
          </LinearGradient>
          <LinearGradient id="welcomeSea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#33348c" />
            <Stop offset="0.95" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HORIZON_Y} fill="url(#welcomeSky)" />
        <Rect width={WIDTH} height={HORIZON_Y} fill="url(#welcomeGlow)" />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.foreground} opacity={0.7} />
        ))}
        <Circle cx={CENTER_X} cy={HORIZON_Y - 8} r={80} fill="url(#welcomeSun)" />
        <Path d={BIRDS_PATH} fill="none" stroke="#1c2060" strokeWidth={1.6} strokeLinecap="round" />
        <Path d={FAR_HILLS_PATH} fill="#453a96" />
        <Path d={NEAR_HILLS_PATH} fill="#232468" />
        <Rect y={HORIZON_Y} width={WIDTH} height={HEIGHT - HORIZON_Y} fill="url(#welcomeSea)" />
        {REFLECTION_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={CENTER_X - width / 2}
            y={HORIZON_Y + 7 + index * 10}
            width={width}
            height={4}
            rx={2}
            fill={index < 2 ? '#ffc9d9' : colors.accent}
            opacity={0.9 - index * 0.14}
          />
        ))}
      </Svg>
    </View>
  );
}
