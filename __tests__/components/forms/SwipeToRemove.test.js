import { act } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import SwipeToRemove from '../../../src/components/forms/SwipeToRemove';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

jest.useFakeTimers();

function renderRow() {
  const onRemove = jest.fn();
  renderScreen(
    <SwipeToRemove label="Remove line" onRemove={onRemove}>
      {removeButton => removeButton}
    </SwipeToRemove>,
  );
  return onRemove;
}

test.each([
  [-160, 1],
  [-60, 0],
])('a swipe by %i points removes %i rows', (translationX, expectedCount) => {
  const onRemove = renderRow();

  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-to-remove'), [
      { translationX },
    ]),
  );

  expect(onRemove).toHaveBeenCalledTimes(expectedCount);
});

test('the button removes the row without a swipe', async () => {
  const onRemove = renderRow();

  await pressButton('Remove line');

  expect(onRemove).toHaveBeenCalledTimes(1);
});
