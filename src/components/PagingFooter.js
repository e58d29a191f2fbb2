import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';
import AppText from './AppText';
import Button from './Button';

export default function PagingFooter({ paging }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (paging.isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.text.brand}
        style={styles.footer}
      />
    );
  }
  if (!paging.error) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" tone="secondary">
        {t('common.olderRecordsError')}
      </AppText>
      <Button
        variant="link"
        label={t('common.retry')}
        onPress={paging.loadMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
