import { useTranslation } from 'react-i18next';

import { useForm } from '../hooks/useForm';
import { addYears } from '../utils/dates';
import { addCheck, buildChoiceRule } from '../utils/validation';
import DateField from './forms/DateField';
import FormSheet from './forms/FormSheet';

const MAX_RANGE_YEAR_COUNT = 10;

export default function DateRangeSheet({
  startDate,
  endDate,
  onApply,
  onClose,
}) {
  const { t } = useTranslation();

  function findEndDateError(date, values) {
    if (date < values.startDate) {
      return t('glass.dateRange.endBeforeStart');
    }
    return (
      values.startDate < addYears(date, -MAX_RANGE_YEAR_COUNT) &&
      t('glass.dateRange.tooLong', { limit: MAX_RANGE_YEAR_COUNT })
    );
  }

  const form = useForm({
    initialValues: { startDate, endDate },
    schema: {
      startDate: buildChoiceRule(),
      endDate: addCheck(buildChoiceRule(), findEndDateError),
    },
    onSubmit: onApply,
    onCompleted: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('glass.dateRange.title')}
      buttons={[{ label: t('glass.dateRange.apply') }]}
      onClose={onClose}
    >
      <DateField
        name="startDate"
        variant="box"
        label={t('glass.dateRange.startDate')}
      />
      <DateField
        name="endDate"
        variant="box"
        label={t('glass.dateRange.endDate')}
      />
    </FormSheet>
  );
}
