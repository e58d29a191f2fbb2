import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import App from '../App';
import { createStore } from '../src/store/createStore';
import { createTestAdapters } from './support/testAdapters';

jest.mock('../src/navigation/RootNavigator', () => () => null);
jest.mock('../src/store/createStore', () => ({
  createStore: jest.fn(
    jest.requireActual('../src/store/createStore').createStore,
  ),
}));

test('keeps its store when Android recreates the activity', async () => {
  const app = (
    <App adapters={createTestAdapters()} apiUrl="https://api.example.com" />
  );
  await renderAsync(app);
  await screen.unmountAsync();

  await renderAsync(app);

  expect(createStore).toHaveBeenCalledTimes(1);
});

test('deletes exported files when nobody is signed in', async () => {
  const adapters = createTestAdapters();

  await renderAsync(
    <App adapters={adapters} apiUrl="https://api.example.com" />,
  );

  await waitFor(() =>
    expect(adapters.files.deleteDownloads).toHaveBeenCalledTimes(1),
  );
});
