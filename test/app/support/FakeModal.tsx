import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Unlike the preset's mock, this calls `onDismiss` on iOS as the native view does. */
export function FakeModal(props) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !props.visible) props.onDismiss?.();
    wasVisibleRef.current = props.visible;
  });
  return props.visible ? createElement('Modal', props) : null;
}
