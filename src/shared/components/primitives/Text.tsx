import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '#shared/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.3;

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
