import { findOpeningBalanceRefusal } from '../../utils/contactCredit';
import { roundMoney, subtractMoney, ZERO_MONEY } from '../../utils/decimal';
import { creditContact } from './effects/balances';
import {
  defineCreateWrite,
  defineUpdateWrite,
  getUpdateAction,
} from './masterRecords';

const CONTACT_DEFAULTS = {
  person: null,
  phone: null,
  address: null,
  note: null,
  showsPricesOnDeliveryNote: false,
  archived: false,
};

const ZERO_BALANCES = {
  openingBalance: ZERO_MONEY,
  openingDiscountAmount: ZERO_MONEY,
  openingOutstandingAmount: ZERO_MONEY,
  balance: ZERO_MONEY,
  availableCredit: ZERO_MONEY,
};

function applyContactChanges(overlay, { payload }) {
  const { openingBalance, ...changes } = payload;
  overlay.update('contacts', payload.id, changes);
  if (openingBalance !== undefined) {
    const previousBalance = overlay.get('contacts', payload.id)?.openingBalance;
    overlay.update('contacts', payload.id, {
      openingBalance: roundMoney(openingBalance),
    });
    creditContact(
      overlay,
      payload.id,
      subtractMoney(previousBalance, openingBalance),
    );
  }
}

export const createContact = {
  ...defineCreateWrite('contacts'),
  applyPendingWrite(overlay, write) {
    overlay.insert('contacts', {
      ...CONTACT_DEFAULTS,
      ...write.payload,
      ...(overlay.permissions.canViewPrices && ZERO_BALANCES),
    });
    applyContactChanges(overlay, write);
  },
  describeWrite: ({ payload }, { t }) => ({
    icon: 'account-plus-outline',
    tone: 'brand',
    title: t(`writes.contact.create.${payload.kind}`),
    subtitle: payload.name,
  }),
};

export const updateContact = {
  ...defineUpdateWrite('contacts'),
  applyPendingWrite(overlay, write) {
    const { id, openingBalance } = write.payload;
    const contact = overlay.get('contacts', id);
    const isRefused =
      contact &&
      openingBalance !== undefined &&
      findOpeningBalanceRefusal(contact, openingBalance);
    if (!isRefused) {
      applyContactChanges(overlay, write);
    }
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'account-edit-outline',
    tone: 'brand',
    title: t(`writes.contact.${getUpdateAction(payload)}`),
    subtitle: findRecord('contacts', payload.id)?.name,
  }),
};
