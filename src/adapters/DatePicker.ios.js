import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomSheet from '../components/BottomSheet';
import { formatPickedDate, toPickerDates } from './pickerDates';

/** @param {import('../hooks/useAdapters').DatePickerProps} props */
export default function DatePicker({ onConfirm, onCancel, ...dates }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(dates.value);

  return (
    <BottomSheet
      isVisible
      title={t('common.chooseDate')}
      onClose={onCancel}
      footerButtons={[
        { label: t('common.done'), onPress: () => onConfirm(selectedDate) },
      ]}
    >
      <DateTimePicker
        {...toPickerDates({ ...dates, value: selectedDate })}
        mode="date"
        display="inline"
        style={styles.calendar}
        onValueChange={(event, date) => setSelectedDate(formatPickedDate(date))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
