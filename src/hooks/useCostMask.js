import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { preferenceChanged } from '../store/preferencesSlice';
import {
  selectAreBalancesMasked,
  selectAreCostsMasked,
} from '../store/selectors/company';
import { CostScopeContext } from './useFormat';
import { usePermissions } from './usePermissions';

function useToggleAction(isMasked, { showKey, hideKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return {
    icon: isMasked ? 'eye-off-outline' : 'eye-outline',
    label: t(isMasked ? showKey : hideKey),
    onPress: () =>
      dispatch(preferenceChanged({ key: 'areCostsMasked', value: !isMasked })),
  };
}

/** `toggleAction` is {icon, label, onPress}, or false for a role that sees no costs. */
export function useCostMask() {
  const { canViewCosts } = usePermissions();
  const areCostsMasked = useSelector(selectAreCostsMasked);
  const toggleAction = useToggleAction(areCostsMasked, {
    showKey: 'common.showCosts',
    hideKey: 'common.hideCosts',
  });
  return { areCostsMasked, toggleAction: canViewCosts && toggleAction };
}

/** Like useCostMask, but both values are false outside a CostScope of costs. */
export function useScopedCostMask() {
  const costMask = useCostMask();
  return useContext(CostScopeContext)
    ? costMask
    : { areCostsMasked: false, toggleAction: false };
}

/** The same preference where it hides what other contacts owe, which the sales role needs too. */
export function useBalanceMask() {
  const areBalancesMasked = useSelector(selectAreBalancesMasked);
  const toggleAction = useToggleAction(areBalancesMasked, {
    showKey: 'common.showBalances',
    hideKey: 'common.hideBalances',
  });
  return { areBalancesMasked, toggleAction };
}
