import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormContext } from '../../hooks/useFormField';
import { useStableCallback } from '../../hooks/useStableCallback';
import { spacing } from '../../theme';
import { isBlankCutRow } from '../../utils/orderFormLines';
import AppText from '../AppText';
import NumberField from '../forms/NumberField';
import { buildLineActions, getLineLabelProps } from './lineFields';
import LineMenu from './LineMenu';
import TimesSign from './TimesSign';

const FIELD_NAMES = ['widthMm', 'heightMm', 'pieceCount'];

/**
 * Width, height and pieces. Next on the pieces moves to the following row, or adds one; Next on a
 * blank row removes it and so ends the table.
 */
export default function CutSizeFields({
  line,
  index,
  editor,
  isGroupStart,
  isGroupEnd,
  isTarget,
}) {
  const { t } = useTranslation();
  const { form } = useContext(FormContext);
  const isUnusedRow = !isGroupStart && isBlankCutRow(line);

  const moveToNextRow = useStableCallback(() => {
    if (isGroupEnd) {
      editor.addCutRow(line);
    } else {
      form.registry.focusInput(`lines.${index + 1}.widthMm`);
    }
  });

  const getFieldProps = fieldName => ({
    name: `lines.${index}.${fieldName}`,
    ...getLineLabelProps(t(`orderForm.${fieldName}`), index, t),
    isLabelHidden: true,
    isInteger: true,
    inputStyle: styles.input,
    style: styles.column,
  });

  return (
    <>
      {isGroupStart && (
        <View aria-hidden style={styles.columnLabels}>
          {FIELD_NAMES.map(fieldName => (
            <AppText
              key={fieldName}
              variant="secondary"
              tone="secondary"
              style={styles.column}
            >
              {t(`orderForm.${fieldName}`)}
            </AppText>
          ))}
        </View>
      )}
      <View style={styles.fields}>
        <NumberField
          {...getFieldProps('widthMm')}
          autoFocus={isTarget}
          onFocus={editor.clearTarget}
          {...(isUnusedRow && {
            onSubmitEditing: () => editor.removeLine(line),
          })}
        />
        <TimesSign />
        <NumberField {...getFieldProps('heightMm')} />
        <TimesSign />
        <NumberField
          {...getFieldProps('pieceCount')}
          placeholder="1"
          returnKeyType="next"
          onSubmitEditing={moveToNextRow}
        />
        <LineMenu
          title={t('orderForm.lineNumber', { number: index + 1 })}
          actions={buildLineActions(line, editor, t)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columnLabels: { flexDirection: 'row', paddingRight: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
