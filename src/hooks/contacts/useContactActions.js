import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { buildPhoneUrl } from '../../utils/contacts';
import { isPositive } from '../../utils/decimal';
import {
  ENTRY_TYPE_BY_ORDER_KIND,
  ORDER_KIND_BY_CONTACT_KIND,
} from '../../utils/orders';
import { showToast } from '../../utils/toast';
import { useContactArchiving } from './useContactArchiving';

/** Returns the Screen props that hold the actions on `contact`, and its card's `shortcuts`. */
export function useContactActions(contact) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveContact, restoreContact, isSaving } =
    useContactArchiving(contact);
  const { id: contactId, kind, phone } = contact;
  const orderKind = ORDER_KIND_BY_CONTACT_KIND[kind];
  const entryType = ENTRY_TYPE_BY_ORDER_KIND[orderKind];
  const phoneUrl = buildPhoneUrl(phone);

  function buildLink(label, routeName, params) {
    return {
      label,
      onPress: () => navigation.navigate(routeName, { contactId, ...params }),
    };
  }

  // openURL rejects on a tablet that has no dialer.
  function callContact() {
    Linking.openURL(phoneUrl).catch(() =>
      showToast({ tone: 'info', message: t('contacts.cannotCall', { phone }) }),
    );
  }

  const shortcuts = [
    phoneUrl && {
      icon: 'phone-outline',
      label: t('contacts.call'),
      onPress: callContact,
    },
    {
      icon: 'file-document-outline',
      ...buildLink(t('statement.title'), 'Statement'),
    },
    !contact.archived && {
      icon: 'cash-plus',
      ...buildLink(t(`finance.prepayment.${entryType}`), 'FinanceEntryForm', {
        type: entryType,
        isPrepayment: true,
      }),
    },
  ].filter(Boolean);

  if (contact.archived) {
    return {
      shortcuts,
      footerButtons: [
        {
          label: t('common.restore'),
          isLoading: isSaving,
          onPress: restoreContact,
        },
      ],
    };
  }
  return {
    shortcuts,
    headerActions: [
      {
        icon: 'pencil-outline',
        ...buildLink(t('common.edit'), 'ContactForm', { kind }),
      },
    ],
    menuActions: [
      isPositive(contact.availableCredit) && {
        icon: 'cash-refund',
        description: t(`contacts.${kind}.refundHint`),
        ...buildLink(t('finance.record.refund'), 'FinanceEntryForm', {
          type: 'refund',
        }),
      },
      {
        icon: 'archive-outline',
        label: t('common.archive'),
        isDestructive: true,
        onPress: archiveContact,
      },
    ],
    footerButtons: [
      buildLink(t(`finance.record.${entryType}`), 'FinanceEntryForm', {
        type: entryType,
      }),
      buildLink(t(`orders.${orderKind}.add`), 'OrderForm', {
        kind: orderKind,
      }),
    ],
  };
}
