import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import StatusChip from './StatusChip';
import Touchable from './Touchable';

const APPEARANCE_BY_STATUS = {
  pending: { icon: 'clock-outline', tone: 'brand' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/** `status` is a record's `syncStatus`; a synced record has none and shows no chip. */
export default function SyncStatusChip({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!status) {
    return null;
  }
  const label = t(`common.sync.${status}`);
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigation.navigate('Queue')}
      style={styles.target}
    >
      <StatusChip label={label} {...APPEARANCE_BY_STATUS[status]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44-point target from increasing the row's height.
  target: { justifyContent: 'center', marginVertical: -spacing.md },
});
