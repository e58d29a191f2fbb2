import { useState } from 'react';

import BalancesView from '../../components/finance/BalancesView';
import EntriesView from '../../components/finance/EntriesView';
import { useDateRange } from '../../hooks/useDateRange';
import { useParamHandler } from '../../hooks/useParamHandler';
import { usePermissions } from '../../hooks/usePermissions';

const CONTACT_KIND_BY_TAB = { receivables: 'customer', payables: 'supplier' };

export default function FinanceScreen() {
  const { canManagePurchases, canManageSales } = usePermissions();
  const [selectedTab, setSelectedTab] = useState('entries');
  const [type, setType] = useState(null);
  const [dateRange, setDateRange] = useDateRange('last30Days');
  useParamHandler('tab', setSelectedTab);

  const tabs = [
    'entries',
    canManageSales && 'receivables',
    canManagePurchases && 'payables',
  ].filter(Boolean);
  // A role change can remove the selected tab.
  const activeTab = tabs.includes(selectedTab) ? selectedTab : tabs[0];
  const frameProps = { tabs, activeTab, onTabChange: setSelectedTab };
  return activeTab === 'entries' ? (
    <EntriesView
      type={type}
      dateRange={dateRange}
      onTypeChange={setType}
      onDateRangeChange={setDateRange}
      {...frameProps}
    />
  ) : (
    <BalancesView
      key={activeTab}
      kind={CONTACT_KIND_BY_TAB[activeTab]}
      {...frameProps}
    />
  );
}
