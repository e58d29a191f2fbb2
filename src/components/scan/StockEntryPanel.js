import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useStockEntryForm } from '../../hooks/scan/useStockEntryForm';
import { preferenceChanged } from '../../store/preferencesSlice';
import SwitchRow from '../forms/SwitchRow';
import ScanFormPanel from './ScanFormPanel';
import StockEntryFields from './StockEntryFields';

/** Takes the quantity of a scanned product. Calls onSaved(payload) only in continuous mode. */
export default function StockEntryPanel({ type, product, onSaved, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isContinuous = useSelector(state => state.preferences.isContinuousScan);

  const entry = useStockEntryForm({
    type,
    product,
    hasSuccessToast: !isContinuous,
    onSaved: isContinuous ? onSaved : () => navigation.goBack(),
    onOrderChosen(params) {
      onClose();
      navigation.navigate('Fulfillment', params);
    },
  });

  return (
    <ScanFormPanel
      form={entry.form}
      buttons={[{ label: t(`scan.${type}.save`) }]}
      onClose={onClose}
    >
      <StockEntryFields entry={entry} />
      <SwitchRow
        label={t('scan.continuous')}
        value={isContinuous}
        onChange={value =>
          dispatch(preferenceChanged({ key: 'isContinuousScan', value }))
        }
      />
    </ScanFormPanel>
  );
}
