import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectCountDraft,
  selectCountReview,
} from '../../store/selectors/stockCounts';
import { clearCount } from '../../store/stockCountThunks';
import { buildNoteRule } from '../../utils/validation';
import { useValueBeforeWrite } from '../useValueBeforeWrite';
import { useWriteForm } from '../useWriteForm';

/**
 * Returns the form that posts the count, and the result of selectCountReview. The lines are no
 * form value, since Formik would copy up to 10,000 of them on every render.
 */
export function useCountReviewForm(scope) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const currentReview = useSelector(state => selectCountReview(state, scope));
  const draft = useSelector(state => selectCountDraft(state, scope));

  function buildWrite({ note }) {
    const lines = currentReview.lines.map(
      ({ product, countedQty, expectedQty }) => ({
        productId: product.id,
        countedQty,
        expectedQty,
      }),
    );
    return {
      type: 'createStockCount',
      payload: { warehouseId: scope.warehouseId, lines, note },
      successMessage: t('stockCount.review.saved'),
    };
  }

  function closeCount() {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1].name === 'StockCount' ? 2 : 1);
    dispatch(clearCount(scope));
  }

  const form = useWriteForm({
    initialClientId: draft?.clientId,
    initialValues: { note: '' },
    schema: { note: buildNoteRule() },
    buildWrite,
    onSaved: closeCount,
  });

  return { form, review: useValueBeforeWrite(form, currentReview) };
}
