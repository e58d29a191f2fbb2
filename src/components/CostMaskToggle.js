import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePermissions } from '../hooks/usePermissions';
import { preferenceChanged } from '../store/preferencesSlice';
import IconButton from './IconButton';

/** Masks every formatCost() figure. Roles that see no costs get no toggle. */
export default function CostMaskToggle(iconButtonProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { canViewCosts } = usePermissions();
  const areCostsMasked = useSelector(state => state.preferences.areCostsMasked);

  if (!canViewCosts) {
    return null;
  }
  return (
    <IconButton
      icon={areCostsMasked ? 'eye-off-outline' : 'eye-outline'}
      size={22}
      tone="inactive"
      label={t(areCostsMasked ? 'common.showCosts' : 'common.hideCosts')}
      onPress={() =>
        dispatch(
          preferenceChanged({ key: 'areCostsMasked', value: !areCostsMasked }),
        )
      }
      {...iconButtonProps}
    />
  );
}
