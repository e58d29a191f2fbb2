import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import CostScope from '../../components/CostScope';
import Divider from '../../components/Divider';
import EntryAmountCard from '../../components/financeEntryForm/EntryAmountCard';
import EntryOutcome from '../../components/financeEntryForm/EntryOutcome';
import SettlementPreview from '../../components/financeEntryForm/SettlementPreview';
import ContactField from '../../components/forms/ContactField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import PaymentMethodField from '../../components/forms/PaymentMethodField';
import { useFinanceEntryForm } from '../../hooks/finance/useFinanceEntryForm';
import { selectToday } from '../../store/selectors/company';
import { selectContactById } from '../../store/selectors/contacts';
import { getEntryScopeKind } from '../../utils/financeEntries';
import { getEntryMode } from '../../utils/financeEntryForm';

function FinanceEntryForm({ params }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { form, account, preview, discountLimit, changeValues, changeContact } =
    useFinanceEntryForm(params);
  const { values } = form;
  const { contact, unpaidOrders } = account;
  const mode = getEntryMode(values);
  const defaultKind = params.type === 'payment' ? 'supplier' : 'customer';

  return (
    <FormScreen
      form={form}
      title={t(`finance.record.${params.type}`)}
      footerContent={
        contact && (
          <EntryOutcome values={values} contact={contact} preview={preview} />
        )
      }
    >
      <Card>
        {mode !== 'other' && (
          <>
            <ContactField
              kind={contact?.kind ?? defaultKind}
              disabled={Boolean(params.contactId || params.orderId)}
              onValueChange={changeContact}
            />
            <Divider isInset />
          </>
        )}
        <DateField maximumDate={today} />
      </Card>
      <EntryAmountCard
        values={values}
        contact={contact}
        preview={preview}
        discountLimit={discountLimit}
        onChange={changeValues}
      />
      <Card isPadded>
        <PaymentMethodField />
      </Card>
      {mode === 'settlement' && contact && (
        <SettlementPreview
          settlements={preview.settlements}
          selectableOrders={params.orderId ? [] : unpaidOrders}
          orderIds={values.orderIds}
          onOrderIdsChange={orderIds => changeValues({ orderIds })}
        />
      )}
      {mode !== 'other' && <NoteField />}
    </FormScreen>
  );
}

export default function FinanceEntryFormScreen({ route: { params } }) {
  const contact = useSelector(state =>
    selectContactById(state, params.contactId),
  );
  return (
    <CostScope kind={contact?.kind ?? getEntryScopeKind(params)}>
      <FinanceEntryForm params={params} />
    </CostScope>
  );
}
