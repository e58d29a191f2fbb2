import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSelector } from 'react-redux';

import DocumentSheet from '../../../src/components/documents/DocumentSheet';
import { selectContactById } from '../../../src/store/selectors/contacts';
import { buildExport, listExportRequests } from '../../support/exportJobs';
import { buildContact, buildOrder } from '../../support/factories';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const ORDER = { type: 'order', parameters: { orderId: 'order-1' } };
const DELIVERY_NOTE = {
  type: 'delivery_note',
  parameters: { fulfillmentId: 'event-1' },
};

function ConnectedSheet(sheetProps) {
  const contact = useSelector(state => selectContactById(state, 'contact-1'));
  return <DocumentSheet contact={contact} {...sheetProps} />;
}

function renderSheet(document, { status = 'confirmed', ...options } = {}) {
  const onClose = jest.fn();
  const records = {
    contacts: [buildContact({ showsPricesOnDeliveryNote: true })],
  };
  const context = renderScreen(
    <ConnectedSheet
      document={document}
      order={buildOrder({ status })}
      onClose={onClose}
    />,
    { records, ...options },
  );
  context.server.respond('POST /exports', { data: buildExport() });
  return { ...context, onClose };
}

function turnPricesOff() {
  return act(async () =>
    fireEvent(screen.getByLabelText('Show prices'), 'valueChange', false),
  );
}

test('exports the document in the chosen language', async () => {
  const { server } = renderSheet(ORDER);

  await pressButton('中文', 'radio');
  await pressButton('Share PDF');

  expect(listExportRequests(server)).toMatchObject([
    { type: 'order', parameters: { orderId: 'order-1' }, language: 'zh' },
  ]);
});

test('starts with the language of the app', () => {
  renderSheet(ORDER, { language: 'zh' });

  expect(screen.getByRole('radio', { name: '中文' })).toBeChecked();
});

test('closes when the file is ready', async () => {
  const { onClose } = renderSheet(ORDER);

  await pressButton('Share PDF');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open when the export is refused', async () => {
  const { onClose, server } = renderSheet(ORDER);
  server.respond('POST /exports', buildErrorResponse(503));

  await pressButton('Share PDF');

  expect(onClose).not.toHaveBeenCalled();
});

test('calls a draft sale a quotation', () => {
  renderSheet(ORDER, { status: 'draft' });

  expect(
    screen.getByRole('heading', { name: 'Share quotation' }),
  ).toBeOnTheScreen();
});

test('saves the prices switch on the customer', async () => {
  const { server } = renderSheet(DELIVERY_NOTE);

  await turnPricesOff();

  await waitFor(() =>
    expect(server.committedWrites).toMatchObject([
      {
        url: '/contacts/contact-1',
        data: { showsPricesOnDeliveryNote: false },
      },
    ]),
  );
});

test('hides prices although the switch has not reached the server', async () => {
  const { server } = renderSheet(DELIVERY_NOTE);
  server.respond('PATCH /contacts/contact-1', buildErrorResponse(503));
  await turnPricesOff();

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(listExportRequests(server)).toMatchObject([
      { parameters: { hidesPrices: true } },
    ]),
  );
});

test('offers the warehouse role no prices switch', () => {
  renderSheet(DELIVERY_NOTE, { role: 'warehouse' });

  expect(screen.getByText('Riverside Glazing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show prices')).not.toBeOnTheScreen();
});

test('disables sharing while offline', () => {
  renderSheet(ORDER, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});
