import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';

export default function FooterSummary({ caption, figure }) {
  return (
    <View accessible style={styles.summary}>
      <AppText variant="secondary" tone="secondary" style={styles.caption}>
        {caption}
      </AppText>
      <AppText variant="heading" style={styles.figure}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  caption: { flexGrow: 1, maxWidth: '100%' },
  figure: { maxWidth: '100%' },
});
