import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickedDate, toPickerDates } from './pickerDates';

/** @param {import('../hooks/useAdapters').DatePickerProps} props */
export default function DatePicker({ onConfirm, onCancel, ...dates }) {
  // Opening the dialog again on a render would reset the day that the user has selected.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerDates(dates),
      mode: 'date',
      onValueChange: (event, date) => onConfirm(formatPickedDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
