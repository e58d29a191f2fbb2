import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectOnHandQty } from '../../store/selectors/stock';
import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import { isPositive } from '../../utils/decimal';
import { isCuttable } from '../../utils/stockOperations';
import { usePermissions } from '../usePermissions';
import { useProductArchiving } from './useProductArchiving';

/** Returns the Screen props that hold the role's actions on `product`. */
export function useProductActions(product) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    canManageCompany,
    canManagePurchases,
    canManageSales,
    canManageStock,
  } = usePermissions();
  const productId = product.id;
  const onHandQty = useSelector(state => selectOnHandQty(state, productId));
  const warehouseCount = useSelector(
    state => selectActiveWarehouses(state).length,
  );
  const { archiveProduct, restoreProduct, isSaving } =
    useProductArchiving(product);

  if (product.archived) {
    return {
      footerButtons: [
        canManageCompany && {
          label: t('common.restore'),
          isLoading: isSaving,
          onPress: restoreProduct,
        },
      ],
    };
  }

  function buildLink(labelKey, routeName, params = { productId }) {
    return {
      label: t(`products.actions.${labelKey}`),
      onPress: () => navigation.navigate(routeName, params),
    };
  }

  const hasStock = isPositive(onHandQty);
  const canMoveStock = canManageStock && hasStock;
  const lines = [{ productId }];
  const saleLink = buildLink('newSale', 'OrderForm', { kind: 'sale', lines });
  const purchaseLink = buildLink('newPurchase', 'OrderForm', {
    kind: 'purchase',
    lines,
  });
  const scanButtons = [
    buildLink('stockOut', 'Scan', { type: 'out', productId }),
    buildLink('stockIn', 'Scan', { type: 'in', productId }),
  ];
  const orderButtons = [
    canManagePurchases && purchaseLink,
    canManageSales && saleLink,
  ];

  return {
    headerActions: [
      canManageCompany && {
        icon: 'pencil-outline',
        ...buildLink('edit', 'ProductForm'),
      },
    ],
    footerButtons: canManageStock ? scanButtons : orderButtons,
    menuActions: [
      canManageSales && { icon: 'tag-plus-outline', ...saleLink },
      canManagePurchases && { icon: 'cart-plus', ...purchaseLink },
      canMoveStock &&
        warehouseCount > 1 && {
          icon: 'swap-horizontal',
          ...buildLink('transfer', 'Transfer'),
        },
      canManageStock && {
        icon: 'clipboard-check-outline',
        ...buildLink('count', 'StockCount'),
      },
      canMoveStock && {
        icon: 'image-broken-variant',
        ...buildLink('breakage', 'Breakage'),
      },
      canMoveStock &&
        isCuttable(product) && {
          icon: 'content-cut',
          ...buildLink('conversion', 'Conversion'),
        },
      canManageCompany &&
        hasStock && {
          icon: 'scale-balance',
          ...buildLink('revaluation', 'Revaluation'),
        },
      {
        icon: 'qrcode',
        ...buildLink('labels', 'Labels', { productIds: [productId] }),
      },
      canManageCompany && {
        icon: 'archive-outline',
        label: t('common.archive'),
        isDestructive: true,
        onPress: archiveProduct,
      },
    ],
  };
}
