import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { LOGO_GRADIENT_STOPS, LOGO_PATH, LOGO_VIEW_BOX } from '#shared/theme';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {LOGO_GRADIENT_STOPS.map(({ color, offset }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={LOGO_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
