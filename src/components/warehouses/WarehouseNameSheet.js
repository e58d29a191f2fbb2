import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useWriteForm } from '../../hooks/useWriteForm';
import { selectWarehouses } from '../../store/selectors/warehouses';
import { addCheck, buildTextRule } from '../../utils/validation';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

/**
 * Renames `warehouse`, or adds one if it has no id. The id is a form value, so that a failed
 * write restores it when the queue reopens the sheet.
 */
export default function WarehouseNameSheet({ warehouse, onClose }) {
  const { t } = useTranslation();
  const warehouses = useSelector(selectWarehouses);

  function findDuplicateError(name, ownId) {
    const isTaken = warehouses.some(
      other =>
        other.id !== ownId && other.name.toLowerCase() === name.toLowerCase(),
    );
    return isTaken && t('warehouses.duplicateName');
  }

  function buildWrite({ id, name }, { changedValues, recordId }) {
    if (!id) {
      return {
        type: 'createWarehouse',
        payload: { id: recordId, name },
        successMessage: t('warehouses.createdToast'),
      };
    }
    return changedValues && { type: 'updateWarehouse', payload: { id, name } };
  }

  const form = useWriteForm({
    initialValues: { id: warehouse.id ?? null, name: warehouse.name },
    schema: ({ id }, { recordId }) => ({
      name: addCheck(buildTextRule(), name =>
        findDuplicateError(name, id ?? recordId),
      ),
    }),
    buildWrite,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(
        form.values.id ? 'warehouses.renameTitle' : 'warehouses.newTitle',
      )}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('warehouses.name')}
        placeholder={t('warehouses.namePlaceholder')}
        autoCapitalize="sentences"
        autoFocus
      />
    </FormSheet>
  );
}
