import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';
import PaneIllustration from './PaneIllustration';

/**
 * `action` and `link` hold Button props. The default fills and scrolls its parent;
 * `isCompact` suits a card or a sheet.
 */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  link,
  isCompact = false,
}) {
  const content = (
    <View style={styles.content}>
      {isCompact ? (
        icon && <IconBadge icon={icon} tone={tone} size={44} />
      ) : (
        <PaneIllustration icon={icon} tone={tone} />
      )}
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isCompact ? 'bodyBold' : 'title'}
            style={styles.centered}
          >
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText
            variant={isCompact ? 'secondary' : 'body'}
            tone="secondary"
            style={styles.centered}
          >
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          variant={isCompact ? 'secondary' : 'primary'}
          style={styles.action}
          {...action}
        />
      )}
      {link && <Button variant="link" {...link} />}
    </View>
  );

  if (isCompact) {
    return content;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: sizes.button,
  },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  text: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: 320,
    marginVertical: spacing.xs,
  },
  centered: { textAlign: 'center' },
  action: { minWidth: 220 },
});
