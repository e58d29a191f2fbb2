import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';

import TabScene from '../../src/navigation/TabScene';
import { selectReceivables } from '../../src/store/selectors/contacts';
import { requestSync } from '../../src/store/syncThunks';
import { buildContact } from '../support/factories';
import { setUpStore } from '../support/testStore';

function ReceivablesText() {
  return <Text>{useSelector(selectReceivables)}</Text>;
}

test('a reopened tab shows what changed while it was hidden', async () => {
  const { server, store } = setUpStore();
  const wrapper = props => <Provider store={store} {...props} />;
  const content = <ReceivablesText />;
  render(
    <TabScene isFocused>
      <ReceivablesText />
    </TabScene>,
    { wrapper },
  );
  // React checks the store again on its own unless the last render read an unchanged value.
  screen.rerender(<TabScene isFocused>{content}</TabScene>);
  screen.rerender(<TabScene isFocused={false}>{content}</TabScene>);

  server.saveRecords({ contacts: [buildContact({ balance: '500.00' })] });
  await act(() => store.dispatch(requestSync()));
  screen.rerender(<TabScene isFocused>{content}</TabScene>);

  expect(screen.getByText('500.00')).toBeOnTheScreen();
});
