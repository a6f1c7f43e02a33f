import type { Config } from 'tailwindcss';
import appConfig from '../tailwind.config';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  theme: {
    colors: appConfig.theme.colors,
    fontFamily: {
      sans: ['Inter', 'system-ui', 'sans-serif'],
      display: ['Manrope', 'system-ui', 'sans-serif'],
    },
    extend: {
      borderColor: { DEFAULT: appConfig.theme.colors.glass },
      fontSize: { sm: ['0.8125rem', '1.25rem'], base: ['0.9375rem', '1.5rem'] },
    },
  },
} satisfies Config;
