import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/connectionSlice';
import { radius } from '../../theme';
import Banner from '../Banner';

export default function ImportOfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner message={t('imports.offline')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field },
});
