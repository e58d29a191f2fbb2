import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import KeyboardScrollView from '../../src/components/KeyboardScrollView';
import { emitKeyboardEvent, setLayoutHeight } from '../support/keyboardEvents';

function renderWithFocusedField({ top }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 200, 44),
  });
  const ref = createRef();
  render(<KeyboardScrollView ref={ref} testID="scroll-view" />);
  return {
    scrollView: screen.getByTestId('scroll-view'),
    scrollTo: ref.current.scrollTo.mockClear(),
  };
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('reveals the field when it shrinks before keyboardDidShow, as on iOS', () => {
  const { scrollView, scrollTo } = renderWithFocusedField({ top: 500 });

  setLayoutHeight(scrollView, 300);
  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo.mock.calls).toEqual([[{ y: 284 }]]);
});

test('reveals the field when it shrinks after keyboardDidShow, as on Android', () => {
  const { scrollView, scrollTo } = renderWithFocusedField({ top: 500 });

  emitKeyboardEvent('keyboardDidShow');
  setLayoutHeight(scrollView, 300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 284 }]]);
});

test('does not scroll to a field that is visible', () => {
  const { scrollView, scrollTo } = renderWithFocusedField({ top: 100 });

  setLayoutHeight(scrollView, 300);
  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).not.toHaveBeenCalled();
});
