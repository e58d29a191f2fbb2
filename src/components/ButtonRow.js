import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Button from './Button';

/** `buttons` holds Button props; falsy entries are skipped and the last one is primary. */
export default function ButtonRow({ buttons, style }) {
  const visibleButtons = buttons.filter(Boolean);
  return (
    <View style={[styles.row, style]}>
      {visibleButtons.map((button, index) => (
        <Button
          key={index}
          variant={
            index === visibleButtons.length - 1 ? 'primary' : 'secondary'
          }
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
