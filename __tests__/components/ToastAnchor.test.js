import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import SyncBanner from '../../src/components/SyncBanner';
import { connectivityChanged } from '../../src/store/connectionSlice';
import { showToast } from '../../src/utils/toast';
import { renderScreen } from '../support/renderScreen';

const getToast = () => screen.getByRole('alert', { name: /Saved/ });

/** The toast's own offset is 68, and the banner is 44 high. */
function renderToast({ bannerY = 64, isOnline = false } = {}) {
  View.prototype.measureInWindow.mockImplementation(callback =>
    callback(0, bannerY, 390, 44),
  );
  const context = renderScreen(<SyncBanner />, { isOnline });
  act(() => showToast({ message: 'Saved' }));
  return context;
}

test('a toast appears below the sync banner', () => {
  renderToast();

  expect(getToast()).toHaveStyle({ marginTop: 48 });
});

test('a visible toast moves below a banner that appears later', () => {
  const { store } = renderToast({ isOnline: true });

  act(() => {
    store.dispatch(connectivityChanged(false));
  });

  expect(getToast()).toHaveStyle({ marginTop: 48 });
});

test('a toast ignores a banner that has scrolled out of view', () => {
  renderToast({ bannerY: -200 });

  expect(getToast()).toHaveStyle({ marginTop: 0 });
});

test('a toast ignores the banner of an unfocused screen', () => {
  const { navigation } = renderToast();

  act(() => navigation.navigate('Queue'));

  expect(getToast()).toHaveStyle({ marginTop: 0 });
});
