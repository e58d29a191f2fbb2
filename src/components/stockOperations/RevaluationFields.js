import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectStockLevel } from '../../store/selectors/stock';
import { isPositive, ZERO_QTY } from '../../utils/decimal';
import { formatMoneyInput, parseNumberInput } from '../../utils/numberInput';
import {
  calculateStockValue,
  getPurchaseUnitCost,
} from '../../utils/stockOperations';
import Divider from '../Divider';
import MoneyField from '../forms/MoneyField';
import PresetChips from '../forms/PresetChips';
import ChangeRow from './ChangeRow';

function CostChangeRow({ label, amount, newAmount }) {
  const { formatCost } = useFormat();
  return (
    <ChangeRow
      label={label}
      beforeText={newAmount && formatCost(amount)}
      afterText={formatCost(newAmount ?? amount)}
    />
  );
}

/** The field avgCost, and its effect on the stock level. */
export default function RevaluationFields({ form, product }) {
  const { t } = useTranslation();
  const { formatCost, formatQtyWithUnit } = useFormat();
  const currentLevel = useSelector(state =>
    selectStockLevel(state, product.id, form.values.warehouseId),
  );
  const level = useValueBeforeWrite(form, currentLevel) ?? { qty: ZERO_QTY };
  const newAvgCost = parseNumberInput(form.values.avgCost).value;
  const purchaseCost = getPurchaseUnitCost(product);
  const label = t('stockOperations.revaluation.avgCost');

  return (
    <>
      <MoneyField name="avgCost" label={label} unit={product.unit} />
      {isPositive(purchaseCost) && (
        <PresetChips
          label={t('forms.presets', { label })}
          presets={[
            {
              value: formatMoneyInput(purchaseCost),
              label: t('stockOperations.revaluation.purchasePrice', {
                amount: formatCost(purchaseCost),
              }),
            },
          ]}
          value={form.values.avgCost}
          onSelect={({ value }) => form.setFieldValue('avgCost', value)}
        />
      )}
      <Divider />
      <ChangeRow
        label={t('stockOperations.inStock')}
        afterText={formatQtyWithUnit(level.qty, product.unit)}
      />
      <CostChangeRow
        label={t('products.fields.avgCost')}
        amount={level.avgCost}
        newAmount={newAvgCost}
      />
      <CostChangeRow
        label={t('products.fields.stockValue')}
        amount={level.stockValue}
        newAmount={newAvgCost && calculateStockValue(level.qty, newAvgCost)}
      />
    </>
  );
}
