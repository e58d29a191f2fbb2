import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

const ICONS_BY_STATUS = {
  undetermined: 'camera-outline',
  denied: 'camera-lock-outline',
  unavailable: 'camera-off-outline',
  failed: 'alert-circle-outline',
};

/** Explains why there is no camera image. `onResolve` is the action of its button, if any. */
export default function CameraNotice({ status, onResolve, children }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon name={ICONS_BY_STATUS[status]} size={40} tone="onBrandSecondary" />
      <AppText
        role="heading"
        variant="heading"
        tone="onBrand"
        style={styles.text}
      >
        {t(`scan.camera.${status}.title`)}
      </AppText>
      <AppText tone="onBrandSecondary" style={styles.text}>
        {t(`scan.camera.${status}.message`)}
      </AppText>
      {onResolve && (
        <Button
          label={t(`scan.camera.${status}.action`)}
          onPress={onResolve}
          style={styles.button}
        />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  button: { minWidth: 220, marginVertical: spacing.sm },
});
