import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useExport } from '../../hooks/useExport';
import SettingsSection from './SettingsSection';

const IMPORT_ICONS = {
  products: 'layers-plus',
  customers: 'account-arrow-left-outline',
  suppliers: 'truck-plus-outline',
};

export default function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareExport } = useExport();

  const importRows = Object.entries(IMPORT_ICONS).map(([type, icon]) => ({
    icon,
    title: t(`settings.import.${type}`),
    onPress: () => navigation.navigate('Import', { type }),
  }));
  const exportRow = {
    icon: 'file-excel-outline',
    tone: 'success',
    title: t('settings.export'),
    subtitle: t('settings.exportHint'),
    onPress: () => shareExport({ type: 'workbook', parameters: {} }),
  };

  return (
    <SettingsSection
      title={t('settings.data')}
      rows={[...importRows, exportRow]}
    />
  );
}
