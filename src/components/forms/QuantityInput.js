import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import {
  canEnterInSheets,
  convertSheetsToArea,
  getWholeSheetCount,
} from '../../utils/area';
import {
  formatNumberInput,
  parseNumberInput,
  readNumberInput,
} from '../../utils/numberInput';
import AppText from '../AppText';
import SegmentedControl from './SegmentedControl';
import StepperInput from './StepperInput';

// Invalid text passes through, so that the field's rule reports it.
function convertSheetText(sheetText, product) {
  const sheetCount = parseNumberInput(sheetText).value;
  return sheetCount
    ? formatNumberInput(convertSheetsToArea(sheetCount, product))
    : sheetText;
}

/** Returns the sheet count as text if `areaText` is an area of whole sheets, and null otherwise. */
function readSheetText(areaText, product) {
  const sheetCount = getWholeSheetCount(readNumberInput(areaText), product);
  return sheetCount ? String(sheetCount) : null;
}

/**
 * A stepper whose `value` is in the product's unit. A sized m² product can be entered in sheets;
 * `prefersSheets` starts it in sheets.
 */
function QuantityInput({
  product,
  value,
  onChangeText,
  prefersSheets = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { formatUnit, formatQtyWithUnit } = useFormat();
  const [sheetText, setSheetText] = useState(() =>
    prefersSheets ? readSheetText(value, product) : null,
  );
  const hasUnitChoice = canEnterInSheets(product);
  // A value set from outside no longer matches sheetText, and is shown in m².
  const isInSheets =
    hasUnitChoice &&
    sheetText !== null &&
    convertSheetText(sheetText, product) === value;

  function changeSheetText(text) {
    setSheetText(text);
    onChangeText(convertSheetText(text, product));
  }

  // An area of whole sheets is converted; any other number is read as a sheet count.
  function changeUnit(unit) {
    if (unit === 'm2') {
      setSheetText(null);
      return;
    }
    changeSheetText(readSheetText(value, product) ?? value);
  }

  return (
    <View style={[styles.container, style]}>
      <StepperInput
        {...inputProps}
        value={isInSheets ? sheetText : value}
        onChangeText={isInSheets ? changeSheetText : onChangeText}
        startValue={isInSheets ? 0 : inputProps.startValue}
      />
      {hasUnitChoice && (
        <SegmentedControl
          label={t('forms.entryUnit')}
          options={['m2', 'sheet'].map(unit => ({
            value: unit,
            label: formatUnit(unit),
          }))}
          value={isInSheets ? 'sheet' : 'm2'}
          onChange={changeUnit}
        />
      )}
      {isInSheets && (
        <AppText variant="secondary" tone="secondary" style={styles.area}>
          = {formatQtyWithUnit(readNumberInput(value), 'm2')}
        </AppText>
      )}
    </View>
  );
}

export default memo(QuantityInput);

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  area: { textAlign: 'center' },
});
