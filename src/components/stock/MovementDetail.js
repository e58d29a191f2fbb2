import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMovementLabels } from '../../hooks/stock/useMovementLabels';
import { usePermissions } from '../../hooks/usePermissions';
import { selectMovementById } from '../../store/selectors/stock';
import {
  canOpenSourceOrder,
  canReverseMovement,
} from '../../utils/movementKinds';
import BottomSheet from '../BottomSheet';
import WarehouseStockCard from '../products/WarehouseStockCard';
import Screen from '../Screen';
import MovementCard from './MovementCard';
import MovementReversalSheet from './MovementReversalSheet';

/** A movement and its actions: a sheet, or with `isPane` the detail pane of a SplitView. */
export default function MovementDetail({
  movement: listedMovement,
  hasProductLink = false,
  isPane = false,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = usePermissions();
  // A pane shows the newest movement by default, which can change while a reversal is open.
  const [reversalTarget, setReversalTarget] = useState(null);
  // A movement from an older page of the history is not cached.
  const movement = useSelector(
    state => selectMovementById(state, listedMovement.id) ?? listedMovement,
  );
  const { product, kindLabel } = useMovementLabels(movement);
  const { productId, sourceId: orderId } = movement;

  const footerButtons = [
    product &&
      canReverseMovement(movement, permissions) && {
        variant: 'secondary',
        icon: 'undo-variant',
        label: t('stock.reversal.action'),
        onPress: () => setReversalTarget(movement),
      },
    canOpenSourceOrder(movement, permissions) && {
      label: t('stock.openOrder'),
      onPress: () => navigation.push('OrderDetail', { orderId }),
    },
  ].filter(Boolean);
  const frameProps = {
    title: kindLabel,
    footerButtons: footerButtons.length > 0 ? footerButtons : undefined,
  };
  const openProduct = () => navigation.push('ProductDetail', { productId });
  const card = (
    <MovementCard
      movement={movement}
      onProductPress={hasProductLink && product ? openProduct : undefined}
    />
  );

  function finishReversal() {
    setReversalTarget(null);
    onClose();
  }

  return (
    <>
      {isPane ? (
        <Screen isScrollable {...frameProps}>
          {card}
          {product && (
            <WarehouseStockCard
              product={product}
              title={t('stock.detail.currentStock')}
            />
          )}
        </Screen>
      ) : (
        <BottomSheet
          isVisible={!reversalTarget}
          onClose={onClose}
          {...frameProps}
        >
          {card}
        </BottomSheet>
      )}
      {reversalTarget && (
        <MovementReversalSheet
          movement={reversalTarget}
          onReversed={finishReversal}
          onClose={() => setReversalTarget(null)}
        />
      )}
    </>
  );
}
