import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import Stepper from '../../components/forms/Stepper';
import SectionTitle from '../../components/SectionTitle';
import ConversionTargetCard from '../../components/stockOperations/ConversionTargetCard';
import StockChangeRow from '../../components/stockOperations/StockChangeRow';
import StockLevelCard from '../../components/stockOperations/StockLevelCard';
import { useConversionForm } from '../../hooks/stockOperations/useConversionForm';
import { useFormat } from '../../hooks/useFormat';
import { convertSheetsToArea } from '../../utils/area';
import { readNumberInput } from '../../utils/numberInput';
import { isCuttable } from '../../utils/stockOperations';

export default function ConversionScreen() {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const {
    form,
    sheetProduct,
    areaProduct,
    suggestAreaProduct,
    addAreaProduct,
  } = useConversionForm();
  const sheetCount = readNumberInput(form.values.qty);

  return (
    <FormScreen
      form={form}
      title={t('stockOperations.conversion.title')}
      buttons={[{ label: t('stockOperations.conversion.save') }]}
    >
      <StockLevelCard
        form={form}
        productLabel={t('stockOperations.conversion.chooseSheets')}
        filterProduct={isCuttable}
        filterHint={t('stockOperations.filterHints.cuttable')}
        onProductChange={suggestAreaProduct}
      >
        {sheetProduct && (
          <>
            <Stepper
              name="qty"
              label={t('stockOperations.conversion.qty')}
              isInteger
              isLarge
            />
            <StockChangeRow
              form={form}
              label={t('stockOperations.inStock')}
              product={sheetProduct}
              qty={sheetCount}
              fromWarehouseId={form.values.warehouseId}
            />
          </>
        )}
      </StockLevelCard>
      {sheetProduct && (
        <>
          <SectionTitle
            title={t('stockOperations.conversion.result', {
              area: formatQtyWithUnit(
                convertSheetsToArea(sheetCount, sheetProduct),
                'm2',
              ),
            })}
          />
          <ConversionTargetCard
            form={form}
            sheetProduct={sheetProduct}
            areaProduct={areaProduct}
            onAdd={addAreaProduct}
          />
        </>
      )}
      <AppText variant="secondary" tone="secondary">
        {t('stockOperations.conversion.explanation')}
      </AppText>
      <NoteField />
    </FormScreen>
  );
}
