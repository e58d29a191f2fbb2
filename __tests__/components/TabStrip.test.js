import { fireEvent, screen } from '@testing-library/react-native';

import TabStrip from '../../src/components/TabStrip';
import { renderScreen } from '../support/renderScreen';

function renderStrip({ stripWidth, contentWidth }) {
  renderScreen(
    <TabStrip tabs={[{ key: 'all', label: 'All' }]} activeKey="all" />,
  );
  // fireEvent calls the handler of the nearest ancestor that has one.
  const tab = screen.getByRole('tab', { name: 'All' });
  fireEvent(tab, 'layout', { nativeEvent: { layout: { width: stripWidth } } });
  fireEvent(tab, 'contentSizeChange', contentWidth);
}

test('shows a scroll button when a tab is off the screen', () => {
  renderStrip({ stripWidth: 390, contentWidth: 490 });

  expect(screen.getByRole('button', { name: 'More tabs' })).toBeOnTheScreen();
});

test('shows no scroll button when only the padding is off the screen', () => {
  renderStrip({ stripWidth: 390, contentWidth: 400 });

  expect(screen.queryByLabelText('More tabs')).not.toBeOnTheScreen();
});
