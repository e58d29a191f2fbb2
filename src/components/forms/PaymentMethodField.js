import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { preferenceChanged } from '../../store/preferencesSlice';
import { PAYMENT_METHODS } from '../../utils/presets';
import PresetField from './PresetField';

/**
 * A preset or any other text. The value becomes selectDefaultPaymentMethod, which forms use as
 * the initial value.
 */
export default function PaymentMethodField({ name = 'method' }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatPaymentMethod } = useFormat();
  return (
    <PresetField
      name={name}
      label={t('finance.method')}
      presets={PAYMENT_METHODS.map(value => ({
        value,
        label: formatPaymentMethod(value),
      }))}
      onValueChange={value =>
        dispatch(preferenceChanged({ key: 'lastPaymentMethod', value }))
      }
    />
  );
}
