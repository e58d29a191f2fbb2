import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  AREA_QTY_LABEL,
  renderStockCount,
  SHEET_QTY_LABEL,
} from '../../support/renderStockCount';
import { scanFrame } from '../../support/scanActions';

jest.useFakeTimers();

const RESCAN_DELAY_MS = 2000;

async function scanCodes(...codes) {
  for (const code of codes) {
    act(() => jest.advanceTimersByTime(RESCAN_DELAY_MS));
    await scanFrame(code);
  }
}

beforeEach(() => {
  renderStockCount({ routeName: 'StockCountScan' });
});

test('each scan adds one sheet', async () => {
  await scanCodes('6901234567892', '6901234567892');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('2');
});

test('three scans of an m² product equal the area of three sheets', async () => {
  await scanCodes('CL-6-CUT', 'CL-6-CUT', 'CL-6-CUT');

  expect(screen.getByLabelText(AREA_QTY_LABEL)).toHaveDisplayValue('13.396');
});

test('with the switch off, a scan only shows the product', async () => {
  fireEvent(
    screen.getByLabelText('Each scan adds one sheet'),
    'valueChange',
    false,
  );

  await scanCodes('6901234567892');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('');
});

test('counts nothing while it asks about an unknown code', async () => {
  await scanCodes('UNKNOWN', '6901234567892');

  expect(
    screen.getByText('Counted 0 of 2', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
