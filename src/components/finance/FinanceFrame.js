import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCostMask } from '../../hooks/useCostMask';
import { usePermissions } from '../../hooks/usePermissions';
import { listRecordableTypes } from '../../utils/financeEntries';
import ActionSheet from '../ActionSheet';
import FirstLoadGate from '../FirstLoadGate';
import Screen from '../Screen';
import TabStrip from '../TabStrip';
import { ENTRY_BADGES_BY_TYPE } from './entryBadges';

/** The header, tabs and Record money button that the lists of the Finance tab share. */
export default function FinanceFrame({
  tabs,
  activeTab,
  onTabChange,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = usePermissions();
  const { toggleAction } = useCostMask();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const recordActions = listRecordableTypes(permissions).map(type => ({
    ...ENTRY_BADGES_BY_TYPE[type],
    label: t(`finance.record.${type}`),
    description: t(`finance.recordHints.${type}`),
    onPress: () => navigation.navigate('FinanceEntryForm', { type }),
  }));
  const { label, onPress } =
    recordActions.length === 1
      ? recordActions[0]
      : {
          label: t('finance.recordMoney'),
          onPress: () => setIsSheetVisible(true),
        };

  return (
    <Screen
      title={t('common.routes.Finance')}
      headerActions={[toggleAction]}
      primaryAction={{ label, onPress }}
    >
      <TabStrip
        tabs={tabs.map(key => ({ key, label: t(`finance.tabs.${key}`) }))}
        activeKey={activeTab}
        onChange={onTabChange}
      />
      <FirstLoadGate>{children}</FirstLoadGate>
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('finance.recordMoney')}
        actions={recordActions}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
