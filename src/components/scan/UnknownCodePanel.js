import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../Button';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import ScanPanel from './ScanPanel';

export default function UnknownCodePanel({ code, onCreate, onClose }) {
  const { t } = useTranslation();
  return (
    <ScanPanel onCancel={onClose}>
      <ListRow
        leading={<IconBadge icon="barcode-off" tone="warning" size={52} />}
        title={t('scan.unknown.title')}
        subtitle={code}
        style={styles.row}
      />
      <Button label={t('scan.unknown.create')} onPress={onCreate} />
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingTop: 0 },
});
