import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Card from '../../components/Card';
import CurrencyField from '../../components/forms/CurrencyField';
import FormScreen from '../../components/forms/FormScreen';
import MoneyField from '../../components/forms/MoneyField';
import NumberField from '../../components/forms/NumberField';
import TextField from '../../components/forms/TextField';
import SectionTitle from '../../components/SectionTitle';
import TimeZoneField from '../../components/settings/TimeZoneField';
import { useForm } from '../../hooks/useForm';
import { updateCompany } from '../../store/companyThunks';
import { selectCompany } from '../../store/selectors/company';
import { ZERO_MONEY, ZERO_QTY } from '../../utils/decimal';
import { formatMoneyInput, formatNumberInput } from '../../utils/numberInput';
import {
  buildAmountRule,
  buildNoteRule,
  buildQtyRule,
  buildTextRule,
} from '../../utils/validation';

const schema = {
  name: buildTextRule(),
  phone: buildTextRule({ isRequired: false }),
  address: buildNoteRule(),
  minBillableAreaM2: buildQtyRule({
    isRequired: false,
    emptyValue: ZERO_QTY,
    sign: 'nonNegative',
  }),
  staffDiscountLimit: buildAmountRule({
    isRequired: false,
    emptyValue: ZERO_MONEY,
    sign: 'nonNegative',
  }),
};

function buildInitialValues(company) {
  return {
    name: company.name,
    phone: company.phone ?? '',
    address: company.address ?? '',
    minBillableAreaM2: formatNumberInput(company.minBillableAreaM2),
    staffDiscountLimit: formatMoneyInput(company.staffDiscountLimit),
    currency: company.currency,
    timeZone: company.timeZone,
  };
}

export default function CompanyFormScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const company = useSelector(selectCompany);

  const form = useForm({
    initialValues: buildInitialValues(company),
    schema,
    onSubmit: values => dispatch(updateCompany(company.id, values)),
    onCompleted: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.companyForm.title')}
      offlineMessage={t('settings.offline')}
    >
      <SectionTitle title={t('settings.companyForm.documents')} />
      <Card isPadded>
        <TextField
          name="name"
          label={t('auth.setup.companyName')}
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
      </Card>
      <SectionTitle title={t('settings.companyForm.pricing')} />
      <Card isPadded>
        <NumberField
          name="minBillableAreaM2"
          label={t('settings.companyForm.minArea')}
          hint={t('settings.companyForm.minAreaHint')}
          suffix="m²"
        />
        <MoneyField
          name="staffDiscountLimit"
          label={t('settings.companyForm.discountLimit')}
          hint={t('settings.companyForm.discountLimitHint')}
        />
      </Card>
      <SectionTitle title={t('settings.companyForm.region')} />
      <Card isPadded>
        <CurrencyField hint={t('settings.companyForm.currencyHint')} />
        <TimeZoneField />
      </Card>
    </FormScreen>
  );
}
