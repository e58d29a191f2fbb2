import { useTranslation } from 'react-i18next';

import { useWrite } from '../../hooks/useWrite';
import SwitchRow from '../forms/SwitchRow';

/** Edits contact.showsPricesOnDeliveryNote. */
export default function DeliveryPricesSwitch({ contact }) {
  const { t } = useTranslation();
  const { saveWrite } = useWrite();
  return (
    <SwitchRow
      label={t('documents.showPrices')}
      hint={t('documents.showPricesHint')}
      value={contact.showsPricesOnDeliveryNote}
      onChange={showsPricesOnDeliveryNote =>
        saveWrite({
          type: 'updateContact',
          payload: { id: contact.id, showsPricesOnDeliveryNote },
          successMessage: null,
        })
      }
    />
  );
}
