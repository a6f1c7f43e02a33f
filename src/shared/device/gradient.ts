import type { StyleProp, ViewStyle } from 'react-native';

/** Fractions of the view's size, from its top left corner. */
export interface GradientPoint {
  x: number;
  y: number;
}

/** A childless background that fills its parent and ignores touches. */
export interface GradientViewProps {
  colors: readonly string[];
  /** One fraction for each color. Evenly spaced by default. */
  locations?: readonly number[];
  /** Top center by default. */
  start?: GradientPoint;
  /** Bottom center by default. */
  end?: GradientPoint;
  style?: StyleProp<ViewStyle>;
}
