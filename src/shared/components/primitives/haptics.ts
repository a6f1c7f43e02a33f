import HapticFeedback from 'react-native-haptic-feedback';

const HAPTIC_TYPES = {
  selection: 'selection',
  tap: 'impactLight',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function triggerHaptic(kind: keyof typeof HAPTIC_TYPES = 'tap'): void {
  HapticFeedback.trigger(HAPTIC_TYPES[kind]);
}
