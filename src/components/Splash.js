import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import Logo from './Logo';

/** Continues the native launch screen while the stored session loads. */
export default function Splash() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.splash, { backgroundColor: colors.header }]}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
