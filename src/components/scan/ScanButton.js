import { useTranslation } from 'react-i18next';

import IconButton from '../IconButton';

/** The `trailing` control of a search field or input that a scan can fill. */
export default function ScanButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="barcode-scan"
      size={22}
      label={t('scan.scanCode')}
      onPress={onPress}
    />
  );
}
