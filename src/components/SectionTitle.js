import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

export default function SectionTitle({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="bodyBold" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
