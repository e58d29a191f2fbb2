import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** The total above a form's buttons. Falsy `captions` are skipped; other props go to the figure. */
export default function FooterSummary({ captions, figure, ...figureProps }) {
  return (
    <View style={styles.summary}>
      <View style={styles.captions}>
        {captions.filter(Boolean).map(caption => (
          <AppText key={caption} variant="secondary" tone="secondary">
            {caption}
          </AppText>
        ))}
      </View>
      <AppText variant="title" style={styles.figure} {...figureProps}>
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
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  captions: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  figure: { maxWidth: '100%' },
});
