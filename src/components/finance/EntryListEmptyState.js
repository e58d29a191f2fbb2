import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { listRecordableTypes } from '../../utils/financeEntries';
import EmptyState from '../EmptyState';

export default function EntryListEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [type] = listRecordableTypes(usePermissions());
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('finance.empty.title')}
      message={t('finance.empty.message')}
      action={{
        icon: 'plus',
        label: t(`finance.empty.${type}`),
        onPress: () => navigation.navigate('FinanceEntryForm', { type }),
      }}
    />
  );
}
