import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { FormScrollView } from '../../src/shared/components/layout/FormScrollView';
import { testOnAndroid, testOnIos } from './support/platform';

/** Shrinks the view to 400 points while a 100-point input is focused. Returns its `scrollTo`. */
function openKeyboard({ inputTop, scrollOffset }) {
  const ref = createRef();
  render(<FormScrollView ref={ref} testID="form" />);
  ref.current.getNativeScrollRef.mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 100),
  });
  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 400 } } });
  return ref.current.scrollTo;
}

testOnIos('scrolls a covered input and its hint above the keyboard', () => {
  expect(openKeyboard({ inputTop: 600, scrollOffset: 0 })).toHaveBeenCalledWith({ y: 340 });
});

testOnIos('does not move an input that stays visible', () => {
  expect(openKeyboard({ inputTop: 600, scrollOffset: 500 })).not.toHaveBeenCalled();
});

testOnAndroid('leaves the scrolling to the native view', () => {
  expect(openKeyboard({ inputTop: 600, scrollOffset: 0 })).not.toHaveBeenCalled();
});
