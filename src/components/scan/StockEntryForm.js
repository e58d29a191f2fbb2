import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStockEntryForm } from '../../hooks/scan/useStockEntryForm';
import { sizes } from '../../theme';
import { SCAN_TYPES } from '../../utils/stockEntry';
import Card from '../Card';
import FormScreen from '../forms/FormScreen';
import SegmentedControl from '../forms/SegmentedControl';
import StockEntryFields from './StockEntryFields';

/** A stock-in or stock-out of a product that is already known, without the camera. */
export default function StockEntryForm({ type, product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useStockEntryForm({
    type,
    product,
    onSaved: () => navigation.goBack(),
    onOrderChosen: params => navigation.replace('Fulfillment', params),
  });

  return (
    <FormScreen
      form={entry.form}
      title={t(`scan.${type}.title`)}
      buttons={[{ label: t(`scan.${type}.save`) }]}
      maxWidth={sizes.sheetMaxWidth}
    >
      <SegmentedControl
        label={t('stock.filters.type')}
        options={SCAN_TYPES.map(value => ({
          value,
          label: t(`scan.${value}.title`),
        }))}
        value={type}
        onChange={value => navigation.setParams({ type: value })}
        disabled={entry.form.isSubmitting || entry.form.isLocked}
      />
      <Card isPadded>
        <StockEntryFields entry={entry} />
      </Card>
    </FormScreen>
  );
}
