import { StyleSheet } from 'react-native';

export const FILL_PARENT_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export const styles = StyleSheet.create({
  surface: { overflow: 'hidden', pointerEvents: 'none' },
});
