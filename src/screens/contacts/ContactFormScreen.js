import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import CostScope from '../../components/CostScope';
import FormScreen from '../../components/forms/FormScreen';
import MoneyField from '../../components/forms/MoneyField';
import NoteField from '../../components/forms/NoteField';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { useReturnResult } from '../../hooks/useScreenResult';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import {
  selectContactById,
  selectContactsByName,
} from '../../store/selectors/contacts';
import { findOpeningBalanceRefusal } from '../../utils/contactCredit';
import { ZERO_MONEY } from '../../utils/decimal';
import { formatMoneyInput } from '../../utils/numberInput';
import {
  addCheck,
  buildAmountRule,
  buildNoteRule,
  buildRefusalRule,
  buildTextRule,
} from '../../utils/validation';

const staffSchema = {
  name: buildTextRule(),
  person: buildTextRule({ isRequired: false }),
  phone: buildTextRule({ isRequired: false }),
  address: buildNoteRule(),
  note: buildNoteRule(),
};

function buildOpeningBalanceRule(text, findMessage) {
  const blankMessage = text.trim() === '' && findMessage(ZERO_MONEY);
  if (blankMessage) {
    return buildRefusalRule(blankMessage);
  }
  return addCheck(
    buildAmountRule({ isRequired: false, emptyValue: ZERO_MONEY, sign: 'any' }),
    findMessage,
  );
}

function buildInitialValues(contact, hasOpeningBalance) {
  return {
    name: contact.name ?? '',
    person: contact.person ?? '',
    phone: contact.phone ?? '',
    address: contact.address ?? '',
    note: contact.note ?? '',
    showsPricesOnDeliveryNote: contact.showsPricesOnDeliveryNote ?? false,
    ...(hasOpeningBalance && {
      openingBalance: formatMoneyInput(contact.openingBalance),
    }),
  };
}

export default function ContactFormScreen() {
  const { t } = useTranslation();
  const { kind, contactId, name } = useRoute().params;
  const { canManageCompany } = usePermissions();
  const { formatMoneyOfKind } = useFormat();
  const contact = useSelector(state => selectContactById(state, contactId));
  const returnResult = useReturnResult();

  function findRefusalMessage(openingBalance) {
    const refusal =
      contact && findOpeningBalanceRefusal(contact, openingBalance);
    return (
      refusal &&
      t(`contactForm.refusals.${refusal.code}`, {
        amount: formatMoneyOfKind(contact.kind, refusal.amount),
      })
    );
  }

  const buildOwnerSchema = ({ openingBalance = '' }) => ({
    ...staffSchema,
    openingBalance: buildOpeningBalanceRule(openingBalance, findRefusalMessage),
  });

  function buildWrite(values, { changedValues, recordId }) {
    if (!contactId) {
      return {
        type: 'createContact',
        payload: { id: recordId, kind, ...values },
        successMessage: t(`contactForm.${kind}.created`),
      };
    }
    return (
      changedValues && {
        type: 'updateContact',
        payload: { id: contactId, ...changedValues },
      }
    );
  }

  const form = useWriteForm({
    initialValues: buildInitialValues(contact ?? { name }, canManageCompany),
    schema: canManageCompany ? buildOwnerSchema : staffSchema,
    buildWrite,
    onSaved: ({ payload }) => returnResult(payload?.id),
  });
  const isNameTaken = useValueBeforeWrite(
    form,
    useSelector(state =>
      selectContactsByName(state, kind, form.values.name).some(
        ({ id }) => id !== (contactId ?? form.recordId),
      ),
    ),
  );

  return (
    <FormScreen
      form={form}
      title={t(`contactForm.${kind}.${contactId ? 'editTitle' : 'newTitle'}`)}
    >
      <Card isPadded>
        <TextField
          name="name"
          label={t('contactForm.name')}
          placeholder={t('contactForm.namePlaceholder')}
          autoCapitalize="words"
          hint={isNameTaken && t(`contactForm.${kind}.nameTaken`)}
          autoFocus={!contactId && !name}
        />
        <TextField
          name="person"
          label={t('contactForm.person')}
          placeholder={t('forms.optional')}
          autoCapitalize="words"
        />
        <TextField
          name="phone"
          label={t('contactForm.phone')}
          placeholder={t('forms.optional')}
          keyboardType="phone-pad"
        />
        <TextField
          name="address"
          label={t('contactForm.address')}
          placeholder={t('forms.optional')}
        />
        <NoteField isLabelHidden={false} placeholder={t('forms.optional')} />
        {kind === 'customer' && (
          <SwitchField
            name="showsPricesOnDeliveryNote"
            label={t('contactForm.showsPrices')}
            hint={t('contactForm.showsPricesHint')}
          />
        )}
      </Card>
      {canManageCompany && (
        <Card isPadded>
          <CostScope kind={kind}>
            <MoneyField
              name="openingBalance"
              label={t('contactForm.openingBalance')}
              hint={t(`contactForm.${kind}.openingBalanceHint`)}
              isSigned
            />
          </CostScope>
        </Card>
      )}
    </FormScreen>
  );
}
