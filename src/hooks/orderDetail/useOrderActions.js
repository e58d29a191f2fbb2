import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  describeCancellation,
  describeClosing,
} from '../../utils/orderCorrections';
import { isActiveFulfillment } from '../../utils/orderEvents';
import { ENTRY_TYPE_BY_ORDER_KIND, getOrderActions } from '../../utils/orders';
import { usePermissions } from '../usePermissions';
import { useDraftActions } from './useDraftActions';

/**
 * Returns the Screen props that hold the role's actions on `order`. `sheets` is the result of
 * useOrderSheets.
 */
export function useOrderActions({ order, products, contact, sheets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = usePermissions();
  const { confirmDraft, deleteDraft, isConfirming } = useDraftActions(order);

  // The server refused this order, so it can only be fixed from the queue.
  if (order.isLocal && order.syncStatus === 'failed') {
    return {};
  }

  const { id: orderId, kind, contactId } = order;
  const entryType = ENTRY_TYPE_BY_ORDER_KIND[kind];
  const allowed = getOrderActions(order, permissions, contact);
  const openCorrection = describeCorrection =>
    sheets.openCorrection(format =>
      describeCorrection({ order, products, t, format }),
    );
  const lastShipment =
    kind === 'sale' && order.events.filter(isActiveFulfillment).pop();
  const buildLink = (label, routeName, params = { orderId }) => ({
    label,
    onPress: () => navigation.navigate(routeName, params),
  });

  const deliveryNoteButton = lastShipment && {
    label: t('orderDetail.deliveryNote'),
    onPress: () => sheets.openDeliveryNote(lastShipment),
  };
  const duplicateButton =
    allowed.canDuplicate &&
    buildLink(t('orderDetail.duplicate'), 'OrderForm', {
      kind,
      duplicateOrderId: orderId,
    });
  const labelsButton =
    allowed.canPrintLabels &&
    buildLink(t('documents.labels.title'), 'Labels', {
      productIds: Object.keys(products),
    });
  const draftButtons = [
    {
      ...buildLink(t('common.edit'), 'OrderForm', { kind, orderId }),
      disabled: isConfirming,
    },
    {
      label: t('common.confirm'),
      isLoading: isConfirming,
      onPress: confirmDraft,
    },
  ];
  // In ascending priority: the footer holds the last two.
  const postedButtons = [
    !allowed.canFulfill && duplicateButton,
    !allowed.canFulfill && labelsButton,
    deliveryNoteButton,
    allowed.canRecordPayment &&
      buildLink(t(`finance.record.${entryType}`), 'FinanceEntryForm', {
        type: entryType,
        contactId,
        orderId,
      }),
    allowed.canFulfill &&
      buildLink(t(`orderDetail.${kind}.fulfill`), 'Fulfillment'),
  ].filter(Boolean);

  return {
    headerActions: [
      permissions.canViewPrices && {
        icon: 'share-variant-outline',
        label: t('common.share'),
        onPress: sheets.openOrderDocument,
      },
    ],
    footerButtons:
      allowed.canConfirm || isConfirming
        ? draftButtons
        : postedButtons.slice(-2),
    menuActions: [
      allowed.canAllocateCredit && {
        icon: 'cash-check',
        label: t('writes.order.allocateCredit'),
        onPress: sheets.openCredit,
      },
      allowed.canReturn && {
        icon: 'keyboard-return',
        ...buildLink(t(`orderDetail.${kind}.return`), 'OrderReturn'),
      },
      deliveryNoteButton && {
        icon: 'file-document-outline',
        ...deliveryNoteButton,
      },
      labelsButton && { icon: 'qrcode', ...labelsButton },
      allowed.canAdjustPrice && {
        icon: 'tag-edit-outline',
        label: t('orderDetail.price.title'),
        onPress: sheets.openPrice,
      },
      duplicateButton && { icon: 'content-copy', ...duplicateButton },
      allowed.canClose && {
        icon: 'flag-checkered',
        label: t('writes.order.close'),
        description: t(`orderDetail.${kind}.closeHint`),
        isDestructive: true,
        onPress: () => openCorrection(describeClosing),
      },
      allowed.canCancel && {
        icon: 'cancel',
        label: t('writes.order.cancel'),
        isDestructive: true,
        onPress: () => openCorrection(describeCancellation),
      },
      allowed.canDelete && {
        icon: 'delete-outline',
        label: t('writes.order.delete'),
        isDestructive: true,
        onPress: deleteDraft,
      },
    ],
  };
}
