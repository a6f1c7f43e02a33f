import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { colors } from '#shared/theme';

export function WispAvatar({ size }: { size: number }): ReactElement {
  const glowId = useId();
  const bodyId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.3} stopColor={colors.accentStrong} stopOpacity={0.55} />
          <Stop offset={1} stopColor={colors.accentStrong} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={bodyId} x1={0} y1={0} x2={0.6} y2={1}>
          <Stop offset={0} stopColor={colors.white} />
          <Stop offset={0.55} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accentStrong} />
        </LinearGradient>
      </Defs>
      <Circle cx={48} cy={50} r={46} fill={`url(#${glowId})`} />
      <Path
        d="M56 12c-3 9 1 14 7 21 5 6 9 12 9 21a24 24 0 0 1-48 0c0-19 15-36 32-42z"
        fill={`url(#${bodyId})`}
      />
      <Ellipse cx={40} cy={53} rx={2.6} ry={3.6} fill={colors.background} />
      <Ellipse cx={56} cy={53} rx={2.6} ry={3.6} fill={colors.background} />
      <Path
        d="M43 62q5 4 10 0"
        stroke={colors.background}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={73} cy={24} r={2.4} fill={colors.accent} />
      <Circle cx={22} cy={30} r={1.6} fill={colors.accent} />
    </Svg>
  );
}
