import { renderAsync, screen } from '@testing-library/react-native';

import App from '../App';
import { createStore } from '../src/store/createStore';

jest.mock('../src/navigation/RootNavigator', () => () => null);
jest.mock('../src/store/createStore', () => ({
  createStore: jest.fn(
    jest.requireActual('../src/store/createStore').createStore,
  ),
}));

test('keeps its store when Android recreates the activity', async () => {
  const app = <App apiUrl="https://api.example.com" />;
  await renderAsync(app);
  await screen.unmountAsync();

  await renderAsync(app);

  expect(createStore).toHaveBeenCalledTimes(1);
});
