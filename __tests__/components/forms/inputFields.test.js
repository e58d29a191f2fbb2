import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import PresetField from '../../../src/components/forms/PresetField';
import QuantityField from '../../../src/components/forms/QuantityField';
import Stepper from '../../../src/components/forms/Stepper';
import { buildLinesRule, buildQtyRule } from '../../../src/utils/validation';
import { buildProduct } from '../../support/factories';
import {
  fillField,
  pressButton,
  pressReturnKey,
} from '../../support/formActions';
import { renderFields } from '../../support/renderFields';

describe('focus', () => {
  // The preset's TextInput mock shares one focus function between its instances.
  const { focus } = TextInput.prototype;
  const listFocusedLabels = () =>
    focus.mock.contexts.map(input => input.props['aria-label']);

  function renderLines(quantities) {
    focus.mockClear();
    return renderFields(
      quantities.map((_, index) => (
        <Stepper
          key={index}
          name={`lines.${index}.qty`}
          label={`Line ${index}`}
        />
      )),
      {
        initialValues: { lines: quantities.map(qty => ({ qty })) },
        schema: { lines: buildLinesRule({ qty: buildQtyRule() }) },
      },
    );
  }

  test('moves to the first invalid field on submit', async () => {
    await renderLines(['1', '0', '']).submitForm();

    expect(listFocusedLabels()).toEqual(['Line 1']);
  });

  test('moves to the next input on the return key', async () => {
    renderLines(['1', '2']);

    await pressReturnKey('Line 0');

    expect(listFocusedLabels()).toEqual(['Line 1']);
  });

  test('the return key of the last input submits', async () => {
    const { onSubmit } = renderLines(['1', '2']);

    await pressReturnKey('Line 1');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('an error without a field to focus is shown as a notice', async () => {
    await renderLines([]).submitForm();

    expect(screen.getByText('Add at least one product.')).toBeOnTheScreen();
  });
});

test.each([
  ['Increase Qty', '2.5', '3.5'],
  ['Increase Qty', '', '1'],
  ['Decrease Qty', '0.5', '0'],
])('%s changes "%s" to %s', async (buttonName, qty, expected) => {
  renderFields(<Stepper name="qty" label="Qty" />, { initialValues: { qty } });

  await pressButton(buttonName);

  expect(screen.getByLabelText('Qty')).toHaveDisplayValue(expected);
});

describe('QuantityField of an m² product', () => {
  function renderQuantityField(qty) {
    return renderFields(
      <QuantityField name="qty" product={buildProduct({ unit: 'm2' })} />,
      {
        initialValues: { qty },
        schema: { qty: buildQtyRule() },
      },
    );
  }

  test('submits 50 sheets as 223.260', async () => {
    const { submitForm } = renderQuantityField('');

    await pressButton('sheets', 'radio');
    await fillField('Quantity', '50');

    expect(await submitForm()).toEqual({ qty: '223.260' });
  });

  test('shows 13.396 as 3 sheets', async () => {
    renderQuantityField('13.396');

    await pressButton('sheets', 'radio');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });
});

test('PresetField accepts a typed value after Other', async () => {
  const presets = [{ value: 'cash', label: 'Cash' }];
  const { submitForm } = renderFields(
    <PresetField name="method" label="Method" presets={presets} />,
    {
      initialValues: { method: 'cash' },
    },
  );

  await pressButton('Other');
  await fillField('Method', 'Cheque');

  expect(await submitForm()).toEqual({ method: 'Cheque' });
});
