import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, getIdentityGradient } from '#shared/theme';

const COVER_HEIGHT = 84;

const STAR_POSITIONS = [
  ['7%', '72%'],
  ['19%', '52%'],
  ['28%', '18%'],
  ['41%', '34%'],
  ['57%', '14%'],
  ['68%', '46%'],
  ['83%', '66%'],
  ['94%', '54%'],
];

/** A gradient in the identity colors of `userId`, brightest behind the avatar. */
export function ProfileCover({ userId }: { userId: string }): ReactElement {
  const skyId = useId();
  const glowId = useId();
  const [lightColor, strongColor] = getIdentityGradient(userId);
  return (
    <Svg aria-hidden width="100%" height={COVER_HEIGHT}>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.accentStrong} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accentStrong} stopOpacity={0.36} />
        </LinearGradient>
        <RadialGradient id={glowId} cx="50%" cy="100%" fx="50%" fy="100%" r="75%">
          <Stop offset={0} stopColor={lightColor} stopOpacity={0.9} />
          <Stop offset={0.35} stopColor={strongColor} stopOpacity={0.45} />
          <Stop offset={1} stopColor={strongColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
      <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      {STAR_POSITIONS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1} fill={colors.white} opacity={0.55} />
      ))}
    </Svg>
  );
}
