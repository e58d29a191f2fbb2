import dayjs from 'dayjs';

// The pickers work in the device's time zone. dayjs reads YYYY-MM-DD as local midnight,
// whereas new Date() reads it as UTC, which is the previous day west of Greenwich.
export function toPickerDates({ value, minimumDate, maximumDate }) {
  return {
    value: dayjs(value).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? dayjs(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

export function formatPickedDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}
