import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { selectHomeFigures } from '../../store/selectors/home';
import { useCostMask } from '../useCostMask';
import { useFormat } from '../useFormat';
import { usePermissions } from '../usePermissions';

/** Returns the role's `dailyTiles` (DailyTotalTile props) and `stats` (StatRow entries with an icon). */
export function useHomeTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatCost, formatMoney } = useFormat();
  const { canManagePurchases, canManageSales } = usePermissions();
  const { areCostsMasked } = useCostMask();
  const figures = useSelector(selectHomeFigures, shallowEqual);
  const { dailyTotals, todayTotals, lowStockCount } = figures;
  const hasOrderTab = canManageSales || canManagePurchases;

  const dailyTiles = [
    canManageSales && {
      label: t('home.tiles.salesToday'),
      figure: formatMoney(todayTotals.salesAmount),
      dailyValues: dailyTotals.map(totals => Number(totals.salesAmount)),
      tone: 'info',
      onPress: () => navigate('Report', { type: 'sales', preset: 'today' }),
    },
    canManagePurchases && {
      label: t('home.tiles.purchasesToday'),
      figure: formatCost(todayTotals.purchasesAmount),
      dailyValues: dailyTotals.map(totals =>
        areCostsMasked ? 0 : Number(totals.purchasesAmount),
      ),
      tone: 'brand',
      onPress: () => navigate('Report', { type: 'purchases', preset: 'today' }),
    },
  ];

  const stats = [
    canManageSales && {
      icon: 'cash-plus',
      label: t('home.tiles.receivables'),
      value: formatMoney(figures.receivables),
      onPress: () => navigate('Finance', { tab: 'receivables' }),
    },
    canManagePurchases && {
      icon: 'cash-minus',
      label: t('home.tiles.payables'),
      value: formatCost(figures.payables),
      onPress: () => navigate('Finance', { tab: 'payables' }),
    },
    !hasOrderTab && {
      icon: 'truck-outline',
      label: t('home.toDo.types.ship'),
      value: t('home.tiles.orderCount', { count: figures.shipCount }),
      onPress: () => navigate('ToDo', { type: 'ship' }),
    },
    !hasOrderTab && {
      icon: 'tray-arrow-down',
      label: t('home.toDo.types.receive'),
      value: t('home.tiles.orderCount', { count: figures.receiveCount }),
      onPress: () => navigate('ToDo', { type: 'receive' }),
    },
    {
      icon: 'layers-minus',
      label: t('home.tiles.lowStock'),
      value: t('home.tiles.productCount', { count: lowStockCount }),
      tone: lowStockCount > 0 ? 'warning' : undefined,
      onPress: () => navigate('Products', { filter: 'lowStock' }),
    },
  ];

  return {
    dailyTiles: dailyTiles.filter(Boolean),
    stats: stats.filter(Boolean),
  };
}
