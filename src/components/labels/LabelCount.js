import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumbers';
import { countLabels, LABEL_FORMATS } from '../../utils/labels';
import AppText from '../AppText';

export default function LabelCount({ lines, format }) {
  const { t } = useTranslation();
  const count = countLabels(lines);
  const { labelsPerPage } = LABEL_FORMATS[format];
  return (
    <View style={styles.row}>
      <AppText variant="heading">
        {t('documents.labels.labelCount', {
          count,
          number: formatNumber(count),
        })}
      </AppText>
      {labelsPerPage > 1 && (
        <AppText variant="secondary" tone="secondary">
          {t('documents.labels.pageCount', {
            count: Math.ceil(count / labelsPerPage),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
