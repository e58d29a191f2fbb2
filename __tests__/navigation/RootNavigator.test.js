import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Provider } from 'react-redux';

import '../../src/i18n';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import RootNavigator from '../../src/navigation/RootNavigator';
import { signOut } from '../../src/store/sessionThunks';
import { requestSync } from '../../src/store/syncThunks';
import { buildMember, buildProduct } from '../support/factories';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../support/setWindowWidth';
import { createTestAdapters } from '../support/testAdapters';
import { setUpStore } from '../support/testStore';

jest.mock('../../src/navigation/routes/home', () => ({
  homeRoutes: [
    { name: 'Home', component: require('../support/StubScreen').default },
  ],
}));
jest.mock('../../src/navigation/routes/finance', () => ({
  financeRoutes: [
    {
      name: 'Finance',
      component: require('../support/StubScreen').default,
      permissions: ['canViewPrices'],
    },
  ],
}));
jest.mock('../../src/navigation/routes/settings', () => ({
  settingsRoutes: [
    { name: 'Settings', component: require('../support/StubScreen').default },
  ],
}));

function renderNavigator(options) {
  const context = setUpStore({
    records: { products: [buildProduct()] },
    ...options,
  });
  render(
    <Provider store={context.store}>
      <AdaptersContext value={createTestAdapters()}>
        <RootNavigator />
      </AdaptersContext>
    </Provider>,
  );
  return context;
}

function pressTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function openSettings() {
  fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a role change removes a tab without a restart', async () => {
  const { store, server } = renderNavigator();
  pressTab('Finance');

  server.member = buildMember({ role: 'warehouse' });
  await act(() => store.dispatch(requestSync()));

  expect(screen.queryByRole('tab', { name: 'Finance' })).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a tab is not mounted before it is opened', () => {
  renderNavigator();

  expect(
    screen.queryByLabelText('Finance input', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('a tab keeps its input while another tab is open', () => {
  renderNavigator();
  fireEvent.changeText(screen.getByLabelText('Home input'), '6mm');

  pressTab('Finance');
  pressTab('Home');

  expect(screen.getByLabelText('Home input')).toHaveDisplayValue('6mm');
});

test('a pushed screen keeps its input when the sidebar appears', () => {
  renderNavigator();
  openSettings();
  fireEvent.changeText(screen.getByLabelText('Settings input'), '6mm');

  setWindowWidth(TABLET_WIDTH);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(screen.getByLabelText('Settings input')).toHaveDisplayValue('6mm');
});

test('a screen that the sidebar lists has no back button', () => {
  setWindowWidth(TABLET_WIDTH);
  renderNavigator();

  pressTab('Team');

  expect(screen.getByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

test('a pushed screen navigates to a tab with params', () => {
  renderNavigator();
  openSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Open low stock' }));

  expect(screen.getByRole('button', { name: 'Low stock 0' })).toBeSelected();
});

test('the hardware back button returns from a tab to Home', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderNavigator();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  pressTab('Finance');

  act(() => {
    handleBackPress();
  });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('signing out replaces the tabs with Sign-in', async () => {
  const { store } = renderNavigator();

  await act(() => store.dispatch(signOut()));

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('a user without a company sees Company Setup', async () => {
  renderNavigator({
    session: { members: [], memberId: null },
    isOnline: false,
  });

  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});
