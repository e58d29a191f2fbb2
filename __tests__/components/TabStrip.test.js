import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import TabStrip from '../../src/components/TabStrip';
import { fireLayout } from '../support/fireLayout';
import { renderScreen } from '../support/renderScreen';

const TABS = [
  { key: 'all', label: 'All' },
  { key: 'unpaid', label: 'Unpaid' },
];

function resizeStrip(width) {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireLayout(scrollView.parent, { width });
  fireLayout(scrollView, { width });
}

function renderStrip({ stripWidth, contentWidth }) {
  renderScreen(<TabStrip tabs={TABS} activeKey="unpaid" />);
  const activeTab = screen.getByRole('tab', { name: 'Unpaid' });
  fireLayout(activeTab, { x: 280, width: 60 });
  fireLayout(screen.getByRole('tab', { name: 'All' }), { x: 16, width: 44 });
  // fireEvent calls the handler of the nearest ancestor that has one.
  fireEvent(activeTab, 'contentSizeChange', contentWidth);
  resizeStrip(stripWidth);
}

test('shows a scroll button when a tab is off the screen', () => {
  renderStrip({ stripWidth: 390, contentWidth: 490 });

  expect(screen.getByRole('button', { name: 'More tabs' })).toBeOnTheScreen();
});

test('shows no scroll button when only the padding is off the screen', () => {
  renderStrip({ stripWidth: 390, contentWidth: 400 });

  expect(screen.queryByLabelText('More tabs')).not.toBeOnTheScreen();
});

test('scrolls the active tab into view when the strip narrows', () => {
  renderStrip({ stripWidth: 820, contentWidth: 490 });

  resizeStrip(320);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 44 });
});
