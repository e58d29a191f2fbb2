import { useTranslation } from 'react-i18next';

import { useProductArchiving } from '../../hooks/products/useProductArchiving';
import { usePermissions } from '../../hooks/usePermissions';
import Banner from '../Banner';
import ScannedProductRow from './ScannedProductRow';
import ScanPanel from './ScanPanel';

export default function ArchivedProductPanel({ product, onClose }) {
  const { t } = useTranslation();
  const { canManageCompany } = usePermissions();
  const { restoreProduct, isSaving } = useProductArchiving(product);
  const restoreButton = {
    label: t('common.restore'),
    isLoading: isSaving,
    onPress: restoreProduct,
  };
  return (
    <ScanPanel
      buttons={canManageCompany ? [restoreButton] : []}
      onCancel={onClose}
    >
      <ScannedProductRow product={product} />
      <Banner
        tone="warning"
        icon="archive-outline"
        message={t(
          canManageCompany ? 'scan.archived.restore' : 'scan.archived.askOwner',
        )}
      />
    </ScanPanel>
  );
}
