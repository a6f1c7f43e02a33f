import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BottomOverlayContext = createContext(0);

interface BottomOverlayProviderProps {
  /** The total height of the bars that float above the bottom safe area. */
  height: number;
  children: ReactNode;
}

export function BottomOverlayProvider({
  height,
  children,
}: BottomOverlayProviderProps): ReactElement {
  return <BottomOverlayContext value={height}>{children}</BottomOverlayContext>;
}

/** The padding that keeps content clear of the home indicator and any floating bars. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + useContext(BottomOverlayContext);
}
