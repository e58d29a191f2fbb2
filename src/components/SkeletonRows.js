import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import Card from './Card';

export default function SkeletonRows({ rowCount = 6, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.track };
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 2) }]}
        >
          <View style={[styles.thumbnail, colorStyle]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title, colorStyle]} />
            <View style={[styles.line, styles.subtitle, colorStyle]} />
          </View>
          <View style={[styles.line, styles.figure, colorStyle]} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  thumbnail: { width: 44, height: 44, borderRadius: radius.field },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.chip },
  title: { width: '75%' },
  subtitle: { width: '45%' },
  figure: { width: 48 },
});
