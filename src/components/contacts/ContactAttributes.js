import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import DetailList from '../DetailList';

export default function ContactAttributes({ contact }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <DetailList
      details={[
        { label: t('contactForm.name'), value: contact.name },
        { label: t('contactForm.person'), value: contact.person },
        { label: t('contactForm.phone'), value: contact.phone },
        { label: t('contactForm.address'), value: contact.address },
        {
          label: t('contactForm.openingBalance'),
          value: formatMoney(contact.openingBalance),
        },
        contact.kind === 'customer' && {
          label: t('contactForm.showsPrices'),
          value: contact.showsPricesOnDeliveryNote
            ? t('contacts.pricesShown')
            : t('contacts.pricesHidden'),
        },
        { label: t('common.note'), value: contact.note },
      ]}
    />
  );
}
