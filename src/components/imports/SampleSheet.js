import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';

/** An illustration of a spreadsheet. Its string has a line per column, with "|" between cells. */
export default function SampleSheet({ type }) {
  const { t } = useTranslation();
  const colors = useColors();
  const columns = t(`imports.${type}.sampleColumns`).split('\n');
  const borderStyle = { borderColor: colors.border };

  function renderCell(text, rowIndex) {
    const isHeader = rowIndex === 0;
    return (
      <AppText
        key={rowIndex}
        variant={isHeader ? 'secondaryBold' : 'secondary'}
        tone={isHeader ? 'success' : 'secondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.cell,
          isHeader
            ? { backgroundColor: colors.tint.success }
            : [styles.dataCell, borderStyle],
        ]}
      >
        {text}
      </AppText>
    );
  }

  return (
    <View aria-hidden style={[styles.sheet, borderStyle]}>
      {columns.map((column, index) => (
        <View
          key={column}
          style={[styles.column, index > 0 && styles.laterColumn, borderStyle]}
        >
          {column.split('|').map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  column: { flexGrow: 1 },
  laterColumn: { borderLeftWidth: 1 },
  cell: { padding: spacing.sm },
  dataCell: { borderTopWidth: 1 },
});
