import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import DividedRows from '../DividedRows';
import PaneIllustration from '../PaneIllustration';
import Screen from '../Screen';

const CONTACT_KINDS = { customers: 'customer', suppliers: 'supplier' };

export default function ImportDone({ job, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCost, formatMoney, formatNumber } = useFormat();
  const { type, rowCounts, openingStock } = job;
  const changedCount = rowCounts.new + rowCounts.updated;

  function openRecordList() {
    if (type === 'products') {
      navigation.navigate('Products');
    } else {
      navigation.popTo('Contacts', { kind: CONTACT_KINDS[type] });
    }
  }

  return (
    <Screen
      title={t(`imports.${type}.title`)}
      isScrollable
      footerButtons={[
        { label: t('imports.importMore'), onPress: onRestart },
        { label: t(`imports.${type}.view`), onPress: openRecordList },
      ]}
    >
      <View style={styles.hero}>
        <PaneIllustration icon="check" tone="success" />
        <AppText role="heading" variant="title" style={styles.title}>
          {t(`imports.${type}.done`, { count: changedCount })}
        </AppText>
      </View>
      <Card>
        <DividedRows>
          {Object.entries(rowCounts)
            .filter(([, count]) => count > 0)
            .map(([outcome, count]) => (
              <DetailRow
                key={outcome}
                label={t(`imports.outcomes.${outcome}`)}
                value={formatNumber(count)}
              />
            ))}
          {openingStock.productCount > 0 && (
            <DetailRow
              label={t('imports.stock.value')}
              value={formatCost(openingStock.stockValue)}
            />
          )}
          {job.columns.some(({ key }) => key === 'openingBalance') && (
            <DetailRow
              label={t('imports.openingBalanceTotal')}
              value={formatMoney(job.openingBalanceTotal)}
            />
          )}
        </DividedRows>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  title: { textAlign: 'center' },
});
