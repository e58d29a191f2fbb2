import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectCountProgress } from '../../store/selectors/stockCounts';
import { spacing } from '../../theme';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

export default function CountProgress({ scope }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { countedCount, totalCount, differenceCount } = useSelector(state =>
    selectCountProgress(state, scope),
  );
  const label = t('stockCount.progress', {
    counted: formatNumber(countedCount),
    total: formatNumber(totalCount),
  });

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="bodyBold">{label}</AppText>
        {differenceCount > 0 && (
          <AppText variant="secondary" tone="secondary">
            {t('stockCount.differenceCount', { count: differenceCount })}
          </AppText>
        )}
      </View>
      <ProgressBar label={label} progress={countedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
