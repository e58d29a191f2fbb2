import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';

/** A figure before and after an operation. It wraps below `label` when both do not fit. */
export default function ChangeRow({ label, beforeText, afterText, tone }) {
  return (
    <View accessible style={styles.row}>
      <AppText tone="secondary" numberOfLines={2} style={styles.text}>
        {label}
      </AppText>
      <AppText tone="secondary" style={[styles.text, styles.figures]}>
        {beforeText && `${beforeText} → `}
        <AppText variant="bodyBold" tone={tone}>
          {afterText}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  text: { maxWidth: '100%' },
  figures: { flexGrow: 1, textAlign: 'right' },
});
