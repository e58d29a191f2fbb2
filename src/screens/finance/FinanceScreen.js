import { useState } from 'react';

import BalancesView from '../../components/finance/BalancesView';
import EntriesView from '../../components/finance/EntriesView';
import { useDateRange } from '../../hooks/useDateRange';
import { useParamHandler } from '../../hooks/useParamHandler';

const CONTACT_KIND_BY_TAB = { receivables: 'customer', payables: 'supplier' };

export default function FinanceScreen() {
  const [activeTab, setActiveTab] = useState('entries');
  const [type, setType] = useState(null);
  const [dateRange, setDateRange] = useDateRange('last30Days');
  useParamHandler('tab', setActiveTab);

  const frameProps = { activeTab, onTabChange: setActiveTab };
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
