import { act, fireEvent, screen } from '@testing-library/react-native';

import FormScreen from '../../src/components/forms/FormScreen';
import TextField from '../../src/components/forms/TextField';
import { useWriteForm } from '../../src/hooks/useWriteForm';
import { selectWrites } from '../../src/store/queueSlice';
import { buildTextRule } from '../../src/utils/validation';
import {
  buildErrorResponse,
  LOST_RESPONSE,
  NETWORK_FAILURE,
  TIMEOUT,
} from '../support/fakeServer';
import { fillField, pressButton } from '../support/formActions';
import { holdRequest } from '../support/queueHelpers';
import { renderScreen } from '../support/renderScreen';

const ROUTE = 'POST /warehouses';

function WarehouseForm({ onSaved }) {
  const form = useWriteForm({
    initialValues: { name: '' },
    schema: { name: buildTextRule() },
    buildWrite: (values, { recordId }) => ({
      type: 'createWarehouse',
      payload: { id: recordId, ...values },
    }),
    onSaved,
  });
  const buttons = [{ label: 'Save draft', intent: 'draft' }, { label: 'Save' }];
  return (
    <FormScreen form={form} title="Warehouse" buttons={buttons}>
      <TextField name="name" label="Name" />
    </FormScreen>
  );
}

async function renderFilledForm({ response, onSaved, ...options } = {}) {
  const context = renderScreen(<WarehouseForm onSaved={onSaved} />, options);
  context.server.respondOnce(ROUTE, response);
  await fillField('Name', 'Yard');
  return {
    ...context,
    getWrites: () => selectWrites(context.store.getState()),
    getSentBodies: () =>
      context.server.requests
        .filter(({ method }) => method === 'POST')
        .map(({ data }) => data),
  };
}

async function submitForm(options) {
  const context = await renderFilledForm(options);
  await pressButton('Save');
  return context;
}

test('closes after a 2xx response', async () => {
  const { getCurrentRoute, getSentBodies } = await submitForm();

  expect(getSentBodies()).toMatchObject([{ name: 'Yard' }]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('closes on return from a screen that was opened during the save', async () => {
  const { server, navigation, getCurrentRoute } = renderScreen(
    <WarehouseForm />,
  );
  const request = holdRequest(server, ROUTE);
  await fillField('Name', 'Yard');
  await pressButton('Save');
  await act(async () => navigation.navigate('Queue'));
  await act(async () => request.release());
  expect(getCurrentRoute().name).toBe('Queue');

  await act(async () => navigation.goBack());

  expect(getCurrentRoute().name).toBe('Previous');
});

test.each([
  ['offline', { isOnline: false }],
  ['unreachable', { response: NETWORK_FAILURE }],
])(
  'queues the write with its values and closes when %s',
  async (_, options) => {
    const { getCurrentRoute, getWrites } = await submitForm(options);

    expect(getWrites()).toMatchObject([
      {
        status: 'pending',
        form: { routeName: 'Subject', values: { name: 'Yard' } },
      },
    ]);
    expect(getCurrentRoute().name).toBe('Previous');
  },
);

test.each([
  ['a timeout', TIMEOUT],
  ['429', buildErrorResponse(429)],
  ['502', buildErrorResponse(502)],
  ['504', buildErrorResponse(504)],
])('locks and stays queued after %s', async (_, response) => {
  const { getWrites } = await submitForm({ response });

  expect(getWrites()).toMatchObject([{ status: 'pending' }]);
  expect(screen.getByDisplayValue('Yard')).toBeDisabled();
  expect(screen.getByText(/hasn’t confirmed this yet/)).toBeOnTheScreen();
});

test('Retry after a lost response saves once', async () => {
  const { server, getCurrentRoute } = await submitForm({
    response: LOST_RESPONSE,
  });

  await pressButton('Retry');

  expect(server.committedWrites).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('Leave pending closes and keeps the write queued', async () => {
  const { getCurrentRoute, getWrites } = await submitForm({
    response: TIMEOUT,
  });

  await pressButton('Leave pending');

  expect(getWrites()).toMatchObject([{ status: 'pending' }]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test.each([500, 409])(
  'dequeues, shows the message and keeps the values after %i',
  async status => {
    const response = buildErrorResponse(status, { message: 'Not saved' });

    const { getWrites } = await submitForm({ response });

    expect(getWrites()).toEqual([]);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Yard')).toBeEnabled();
  },
);

test('keeps the clientId after 500', async () => {
  const { getSentBodies } = await submitForm({
    response: buildErrorResponse(500),
  });

  await pressButton('Save');

  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody.clientId).toBe(firstBody.clientId);
});

test('signs out after 401', async () => {
  const { store } = await submitForm({ response: buildErrorResponse(401) });

  expect(store.getState().session).toMatchObject({
    status: 'signedOut',
    token: null,
  });
});

test('shows a server field error until the field is edited', async () => {
  const fieldErrors = { name: ['This name is taken'] };
  await submitForm({ response: buildErrorResponse(409, { fieldErrors }) });
  expect(screen.getByText('This name is taken')).toBeOnTheScreen();

  await fillField('Name', 'Yard 2');

  expect(screen.queryByText('This name is taken')).not.toBeOnTheScreen();
});

test('renews the clientId after a completed save', async () => {
  const { server } = await submitForm({ onSaved: jest.fn() });

  await pressButton('Save');

  expect(server.committedWrites).toHaveLength(2);
});

test('ignores a second press while saving', async () => {
  const { getSentBodies } = await renderFilledForm({
    response: () => new Promise(() => {}),
  });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(saveButton).toBeBusy();
  expect(getSentBodies()).toHaveLength(1);
});

test('reports the intent of the pressed button', async () => {
  const onSaved = jest.fn();
  await renderFilledForm({ onSaved });

  await pressButton('Save draft');

  expect(onSaved).toHaveBeenCalledWith(
    expect.objectContaining({ intent: 'draft' }),
  );
});

test('an edited failed write keeps its queue index and record id', async () => {
  const firstForm = await submitForm({ isOnline: false });
  const [write] = firstForm.getWrites();
  firstForm.unmount();
  const { store } = renderScreen(<WarehouseForm />, {
    isOnline: false,
    params: { failedClientId: write.clientId },
    writes: [
      { ...write, status: 'failed' },
      { type: 'createWarehouse', payload: { id: 'warehouse-2', name: 'Shop' } },
    ],
  });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yard');

  await fillField('Name', 'North yard');
  await pressButton('Save');

  expect(selectWrites(store.getState())).toMatchObject([
    {
      status: 'pending',
      payload: { id: write.payload.id, name: 'North yard' },
    },
    { payload: { name: 'Shop' } },
  ]);
});

test.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Previous'],
])(
  'going back with unsaved changes, then %s, shows route %s',
  async (choice, routeName) => {
    const { navigation, getCurrentRoute } = await renderFilledForm();
    act(() => navigation.goBack());

    await pressButton(choice);

    expect(getCurrentRoute().name).toBe(routeName);
  },
);
