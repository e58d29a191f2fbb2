import { memo } from 'react';
import { useDispatch } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { resolveStaleLine } from '../../store/stockCountThunks';
import AppText from '../AppText';
import ProductHeading from '../products/ProductHeading';
import CountStatusChip from './CountStatusChip';
import StaleLineChoice from './StaleLineChoice';

/** `line` comes from selectCountReview. */
function CountReviewRow({ scope, line }) {
  const dispatch = useDispatch();
  const { formatQty, formatQtyWithUnit } = useFormat();
  const { product, countedQty, expectedQty } = line;
  const isResolved = countedQty !== null;

  return (
    <>
      <ProductHeading
        product={product}
        isThumbnailOptional
        trailing={
          isResolved && <CountStatusChip entry={line} unit={product.unit} />
        }
      >
        {isResolved && (
          <AppText variant="secondaryBold">
            {countedQty !== expectedQty &&
              `${formatQty(expectedQty, product.unit)} → `}
            {formatQtyWithUnit(countedQty, product.unit)}
          </AppText>
        )}
      </ProductHeading>
      {line.group === 'stale' && (
        <StaleLineChoice
          line={line}
          onChoose={choice => dispatch(resolveStaleLine(scope, line, choice))}
        />
      )}
    </>
  );
}

export default memo(CountReviewRow);
