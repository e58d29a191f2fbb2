import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { preferenceChanged } from '../../store/preferencesSlice';
import { selectFirstStepProgress } from '../../store/selectors/home';
import { usePermissions } from '../usePermissions';

// `route` holds the arguments of navigation.navigate().
function listSteps(progress, permissions) {
  const { canManageCompany, canManagePurchases } = permissions;
  return [
    { key: 'product', isDone: progress.hasProduct, route: ['ProductForm'] },
    canManagePurchases && {
      key: 'purchase',
      isDone: progress.hasMovement,
      route: ['OrderForm', { kind: 'purchase' }],
    },
    permissions.canManageStock &&
      !canManagePurchases && {
        key: 'scan',
        isDone: progress.hasMovement,
        route: ['Scan', { type: 'in' }],
      },
    permissions.canManageSales && {
      key: 'sale',
      isDone: progress.hasSale,
      route: ['OrderForm', { kind: 'sale' }],
    },
    canManageCompany && {
      key: 'team',
      isDone: progress.hasEmployee,
      isOptional: true,
      route: ['Invitation'],
    },
  ].filter(Boolean);
}

/** `isVisible` is false once the required `steps` are done or the member has dismissed them. */
export function useFirstSteps() {
  const dispatch = useDispatch();
  const permissions = usePermissions();
  const progress = useSelector(selectFirstStepProgress, shallowEqual);
  const memberId = useSelector(state => state.session.memberId);
  const dismissedIds = useSelector(
    state => state.preferences.firstStepsDismissedMemberIds,
  );
  const steps = listSteps(progress, permissions);

  function dismissSteps() {
    dispatch(
      preferenceChanged({
        key: 'firstStepsDismissedMemberIds',
        value: [...dismissedIds, memberId],
      }),
    );
  }

  return {
    steps,
    isVisible:
      !dismissedIds.includes(memberId) &&
      steps.some(step => !step.isDone && !step.isOptional),
    dismissSteps,
  };
}
