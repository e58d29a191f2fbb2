import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormButtons } from '../../hooks/useFormButtons';
import { useLayout } from '../../hooks/useLayout';
import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import FormBody from '../forms/FormBody';
import FormNotice from '../forms/FormNotice';
import KeyboardInsetView from '../KeyboardInsetView';
import KeyboardScrollView from '../KeyboardScrollView';
import StatusBarBackground from '../StatusBarBackground';
import AuthHero from './AuthHero';

/** The frame of sign-in and setup: the brand above `form` on a phone, and beside it when wide. */
export default function AuthScreen({
  form,
  title,
  description,
  submitLabel,
  links,
  isHeroCompact,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const buttons = useFormButtons(form, [{ label: submitLabel }]);
  const panelStyle = {
    backgroundColor: colors.card,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <KeyboardInsetView
      style={[styles.screen, { backgroundColor: colors.card }]}
    >
      {isWide && <AuthHero />}
      <View style={styles.column}>
        <KeyboardScrollView
          ref={form.registry.scrollRef}
          contentContainerStyle={[styles.content, isWide && styles.wideContent]}
        >
          {!isWide && <AuthHero isCompact={isHeroCompact} />}
          <View style={[styles.panel, isWide && styles.widePanel, panelStyle]}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText tone="secondary">{description}</AppText>
            <FormBody form={form} buttons={buttons}>
              {children}
            </FormBody>
            <FormNotice form={form} />
            <View style={styles.actions}>
              <ButtonRow buttons={buttons} />
              <View style={styles.links}>{links}</View>
            </View>
          </View>
        </KeyboardScrollView>
      </View>
      <StatusBarBackground />
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1 },
  wideContent: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    gap: spacing.md,
    marginTop: -radius.button,
    padding: spacing.xl,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
  },
  widePanel: { width: '100%', maxWidth: 440, marginTop: spacing.xl },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
