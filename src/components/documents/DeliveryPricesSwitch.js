import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermissions } from '../../hooks/usePermissions';
import { useWrite } from '../../hooks/useWrite';
import { selectContactById } from '../../store/selectors/contacts';
import SwitchRow from '../forms/SwitchRow';

/** Edits the customer's showsPricesOnDeliveryNote, which the server reads when it renders. */
export default function DeliveryPricesSwitch({ contactId }) {
  const { t } = useTranslation();
  const { canManageSales } = usePermissions();
  const contact = useSelector(state => selectContactById(state, contactId));
  const { saveWrite } = useWrite();

  if (!canManageSales || !contact) {
    return null;
  }
  return (
    <SwitchRow
      label={t('documents.showPrices')}
      hint={t('documents.showPricesHint')}
      value={contact.showsPricesOnDeliveryNote}
      onChange={showsPricesOnDeliveryNote =>
        saveWrite({
          type: 'updateContact',
          payload: { id: contactId, showsPricesOnDeliveryNote },
          successMessage: null,
        })
      }
    />
  );
}
