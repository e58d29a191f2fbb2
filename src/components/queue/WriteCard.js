import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import WriteSummary from './WriteSummary';

const BADGE_SIZE = 36;
const BORDER_ALPHA_HEX = '59';

/** A write that needs a decision: its summary, what happened, and `buttons`. */
export default function WriteCard({
  write,
  tone,
  chip,
  message,
  hint,
  buttons,
  isLast,
}) {
  const colors = useColors();
  const borderColor = `${colors.text[tone]}${BORDER_ALPHA_HEX}`;
  return (
    <Card style={[{ borderColor }, !isLast && styles.spaced]}>
      <WriteSummary
        write={write}
        badge={{ icon: 'alert-circle-outline', tone, size: BADGE_SIZE }}
        chip={chip}
      />
      <View style={styles.messages}>
        <AppText variant="bodyBold" tone={tone}>
          {message}
        </AppText>
        {hint && (
          <AppText variant="secondary" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <ButtonRow buttons={buttons} style={styles.buttons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
  messages: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.lg + BADGE_SIZE + spacing.md,
    paddingRight: spacing.lg,
  },
  buttons: { padding: spacing.lg, paddingTop: spacing.md },
});
