import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { preferenceChanged } from '../store/preferencesSlice';
import { selectAreCostsMasked } from '../store/selectors/company';
import { usePermissions } from './usePermissions';

/** `toggleAction` is {icon, label, onPress}, or false for a role that sees no costs. */
export function useCostMask() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { canViewCosts } = usePermissions();
  const areCostsMasked = useSelector(selectAreCostsMasked);

  return {
    areCostsMasked,
    toggleAction: canViewCosts && {
      icon: areCostsMasked ? 'eye-off-outline' : 'eye-outline',
      label: t(areCostsMasked ? 'common.showCosts' : 'common.hideCosts'),
      onPress: () =>
        dispatch(
          preferenceChanged({ key: 'areCostsMasked', value: !areCostsMasked }),
        ),
    },
  };
}
