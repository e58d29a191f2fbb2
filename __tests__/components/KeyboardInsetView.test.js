import { render, screen } from '@testing-library/react-native';

import KeyboardInsetView from '../../src/components/KeyboardInsetView';
import { emitKeyboardEvent, setLayoutHeight } from '../support/keyboardEvents';

function renderView(props) {
  render(<KeyboardInsetView testID="view" {...props} />);
  const view = screen.getByTestId('view');
  setLayoutHeight(view, 800);
  return view;
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('pads the part that the keyboard covers', () => {
  const view = renderView();

  emitKeyboardEvent('keyboardWillShow', 500);

  expect(view).toHaveStyle({ paddingBottom: 300 });
});

test('pads for a keyboard that was open before it mounted', () => {
  emitKeyboardEvent('keyboardDidShow', 500);

  expect(renderView()).toHaveStyle({ paddingBottom: 300 });
});

test('lets the keyboard cover bottomInset', () => {
  const view = renderView({ bottomInset: 34 });

  emitKeyboardEvent('keyboardWillShow', 500);

  expect(view).toHaveStyle({ paddingBottom: 266 });
});

test('removes the padding for a keyboard that was closing when it mounted', () => {
  emitKeyboardEvent('keyboardDidShow', 500);
  emitKeyboardEvent('keyboardWillHide');
  const view = renderView();

  emitKeyboardEvent('keyboardDidHide');

  expect(view).toHaveStyle({ paddingBottom: 0 });
});
