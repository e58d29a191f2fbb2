import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useExport } from '../../hooks/useExport';
import { usePermissions } from '../../hooks/usePermissions';
import { LANGUAGES } from '../../i18n';
import { selectIsOnline } from '../../store/connectionSlice';
import { isQuotation } from '../../utils/orders';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import FieldFrame from '../forms/FieldFrame';
import SegmentedControl from '../forms/SegmentedControl';
import DeliveryPricesSwitch from './DeliveryPricesSwitch';
import DocumentSummary from './DocumentSummary';

/**
 * Shares an order, delivery note or statement of `contact` as a PDF. `document` is the export's
 * {type, parameters}. A statement has no `order`.
 */
export default function DocumentSheet({ document, contact, order, onClose }) {
  const { type, parameters } = document;
  const { t, i18n } = useTranslation();
  const { canManageSales } = usePermissions();
  const isOnline = useSelector(selectIsOnline);
  const [language, setLanguage] = useState(i18n.language);
  // On iOS, an open sheet would cover the share sheet.
  const { shareExport, isExporting } = useExport({ onReady: onClose });

  const hasPricesSwitch =
    type === 'delivery_note' && canManageSales && Boolean(contact);
  // Holds even while the write that turns the customer's prices off is still queued.
  const priceParameters = hasPricesSwitch && {
    hidesPrices: !contact.showsPricesOnDeliveryNote,
  };
  const titleKey = order && isQuotation(order) ? 'quotation' : type;
  const shareButton = {
    label: t('documents.sharePdf'),
    icon: 'share-variant-outline',
    isLoading: isExporting,
    disabled: !isOnline,
    onPress: () =>
      shareExport({
        type,
        parameters: { ...parameters, ...priceParameters },
        language,
      }),
  };

  return (
    <BottomSheet
      isVisible
      title={t(`documents.titles.${titleKey}`)}
      footerButtons={[shareButton]}
      onClose={onClose}
    >
      {contact && (
        <DocumentSummary
          contact={contact}
          orderNumber={order?.number}
          dateRange={type === 'statement' && parameters}
        />
      )}
      <FieldFrame label={t('documents.language')}>
        <SegmentedControl
          label={t('documents.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`documents.languages.${value}`),
          }))}
          value={language}
          disabled={isExporting}
          onChange={setLanguage}
        />
      </FieldFrame>
      {hasPricesSwitch && <DeliveryPricesSwitch contact={contact} />}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('documents.offline')}
        />
      )}
    </BottomSheet>
  );
}
