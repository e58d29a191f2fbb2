import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectCountReview } from '../../store/selectors/stockCounts';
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
    initialValues: { note: '' },
    schema: { note: buildNoteRule() },
    buildWrite,
    onSaved: closeCount,
  });

  // An unconfirmed count stays in the queue, so a remaining draft could be posted a second time.
  const isLeftInQueue = form.isLocked && !form.isSubmitting;
  useEffect(() => {
    if (isLeftInQueue) {
      return navigation.addListener('beforeRemove', () =>
        dispatch(clearCount(scope)),
      );
    }
  }, [dispatch, isLeftInQueue, navigation, scope]);

  return { form, review: useValueBeforeWrite(form, currentReview) };
}
