import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { colors, fonts, layout, radii } from './src/shared/theme/tokens';

function mapTokens<Value>(
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`),
      formatValue(value),
    ]),
  );
}

// Tailwind's scale utilities set CSS variables, which makes NativeWind remount a pressed element.
const pressedUtility = plugin(({ addUtilities }) => {
  addUtilities({ '.pressed': { opacity: '0.8', transform: 'scale(0.97)' } });
});

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: mapTokens(colors),
    fontFamily: mapTokens(fonts),
    extend: {
      borderRadius: mapTokens(radii, radius => `${radius}px`),
      spacing: { gutter: `${layout.gutter}px`, touch: `${layout.touchTarget}px` },
    },
  },
  plugins: [pressedUtility],
} satisfies Config;
