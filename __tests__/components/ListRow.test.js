import { render, screen } from '@testing-library/react-native';

import ListRow from '../../src/components/ListRow';

function renderRow() {
  render(
    <ListRow title="Clear float" subtitle="70 sheets" onPress={jest.fn()} />,
  );
  return screen.getByRole('button');
}

test('is named by its title', () => {
  expect(renderRow()).toHaveAccessibleName('Clear float');
});

test('has no label that would hide its figures from a screen reader', () => {
  expect(renderRow().props.accessibilityLabel).toBeUndefined();
});
