import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';

/** Stands between two inputs of a row that is aligned at its top. */
export default function TimesSign() {
  return (
    <AppText aria-hidden tone="secondary" style={styles.sign}>
      ×
    </AppText>
  );
}

const styles = StyleSheet.create({
  sign: { width: spacing.md, paddingTop: spacing.md, textAlign: 'center' },
});
