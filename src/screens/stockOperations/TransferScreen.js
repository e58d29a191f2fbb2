import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import Screen from '../../components/Screen';
import TransferLines from '../../components/stockOperations/TransferLines';
import TransferSummarySheet from '../../components/stockOperations/TransferSummarySheet';
import TransferWarehouseFields from '../../components/stockOperations/TransferWarehouseFields';
import { useTransferForm } from '../../hooks/stockOperations/useTransferForm';
import { usePermissions } from '../../hooks/usePermissions';
import { selectActiveWarehouses } from '../../store/selectors/warehouses';

function TransferForm() {
  const { t } = useTranslation();
  const { form, addProduct, removeProduct, swapWarehouses } = useTransferForm();
  const [reviewedTransfer, setReviewedTransfer] = useState(null);

  return (
    <>
      <FormScreen
        form={form}
        title={t('stockOperations.transfer.title')}
        buttons={[
          {
            label: t('stockOperations.transfer.review'),
            onPress: () => setReviewedTransfer(form.validate()),
          },
        ]}
      >
        <TransferWarehouseFields form={form} onSwap={swapWarehouses} />
        <TransferLines
          form={form}
          onAdd={addProduct}
          onRemove={removeProduct}
        />
        <NoteField />
      </FormScreen>
      {reviewedTransfer && (
        <TransferSummarySheet
          form={form}
          transfer={reviewedTransfer}
          onClose={() => setReviewedTransfer(null)}
        />
      )}
    </>
  );
}

export default function TransferScreen({ navigation }) {
  const { t } = useTranslation();
  const { canManageCompany } = usePermissions();
  const warehouseCount = useSelector(
    state => selectActiveWarehouses(state).length,
  );

  if (warehouseCount > 1) {
    return <TransferForm />;
  }
  return (
    <Screen title={t('stockOperations.transfer.title')}>
      <FirstLoadGate>
        <EmptyState
          icon="swap-horizontal"
          title={t('stockOperations.transfer.oneWarehouseTitle')}
          message={t(
            canManageCompany
              ? 'stockOperations.transfer.oneWarehouseOwner'
              : 'stockOperations.transfer.oneWarehouseStaff',
          )}
          action={
            canManageCompany && {
              label: t('stockOperations.transfer.manageWarehouses'),
              onPress: () => navigation.navigate('Warehouses'),
            }
          }
        />
      </FirstLoadGate>
    </Screen>
  );
}
