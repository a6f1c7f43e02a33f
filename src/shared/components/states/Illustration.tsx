import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors, LOGO_GRADIENT_STOPS } from '#shared/theme';
import { ILLUSTRATIONS, type IllustrationLayers, type IllustrationName } from './illustrationPaths';

const REFLECTION_PATH = 'M48 106h64M62 114h36M74 122h12';
const STARS_PATH =
  'M24 30q0 6 6 6-6 0-6 6 0-6-6-6 6 0 6-6ZM134 16q0 4 4 4-4 0-4 4 0-4-4-4 4 0 4-4ZM141 70q0 3 3 3-3 0-3 3 0-3-3-3 3 0 3-3Z';

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 160 }: IllustrationProps): ReactElement {
  const fillId = useId();
  const glowId = useId();
  const layers: IllustrationLayers = ILLUSTRATIONS[name];
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 160 128">
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0.4" y2="1">
          {LOGO_GRADIENT_STOPS.map(({ color, offset }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.accentStrong} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colors.accentStrong} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={80} cy={64} r={64} fill={`url(#${glowId})`} />
      <Path d={STARS_PATH} fill={colors.accent} opacity={0.7} />
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={REFLECTION_PATH} stroke={colors.accentStrong} strokeWidth={3} opacity={0.35} />
        {layers.background ? <Path d={layers.background} fill={colors.outline} /> : null}
        {layers.outline ? <Path d={layers.outline} stroke={colors.accent} strokeWidth={5} /> : null}
        <Path d={layers.foreground} fill={`url(#${fillId})`} />
        {layers.detail ? <Path d={layers.detail} stroke={colors.onAccent} /> : null}
      </G>
    </Svg>
  );
}
