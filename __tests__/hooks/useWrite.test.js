import { screen } from '@testing-library/react-native';

import Button from '../../src/components/Button';
import { useWrite } from '../../src/hooks/useWrite';
import { buildErrorResponse } from '../support/fakeServer';
import { pressButton } from '../support/formActions';
import { renderScreen } from '../support/renderScreen';

const WRITE = {
  type: 'updateWarehouse',
  payload: { id: 'warehouse-1', archived: true },
  successMessage: 'Archived',
};

function ArchiveButton({ writes = [WRITE] }) {
  const { saveWrite } = useWrite();
  return (
    <Button
      label="Archive"
      onPress={() => Promise.all(writes.map(saveWrite))}
    />
  );
}

test('shows the success message', async () => {
  renderScreen(<ArchiveButton />);

  await pressButton('Archive');

  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

test('shows the message of a refusal', async () => {
  const { server } = renderScreen(<ArchiveButton />);
  server.respond(
    'PATCH /warehouses/warehouse-1',
    buildErrorResponse(409, { message: 'It has stock' }),
  );

  await pressButton('Archive');

  expect(screen.getByText('It has stock')).toBeOnTheScreen();
});

test('ignores a second call while saving', async () => {
  const { server } = renderScreen(<ArchiveButton writes={[WRITE, WRITE]} />);

  await pressButton('Archive');

  expect(server.committedWrites).toHaveLength(1);
});
