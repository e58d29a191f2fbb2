const PADDED_DIGIT_COUNT = 8;

// Numbers are padded so that "6 mm" precedes "10 mm". Intl.Collator is not
// used: on Hermes, each of its comparisons is a call into the platform.
export const BY_NAME = {
  getSortKey: record => {
    const paddedName = record.name
      .toLowerCase()
      .replace(/\d+/g, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
    return `${paddedName}\n${record.id}`;
  },
};

// A queued record is newer than every synced one, whatever the device's clock.
const getCreationKey = record =>
  `${record.isLocal ? 1 : 0}${record.createdAt}${record.id}`;

const getDateKey = record => `${record.date}${getCreationKey(record)}`;

export const BY_NEWEST_CREATION = {
  getSortKey: getCreationKey,
  isDescending: true,
};

export const BY_OLDEST_CREATION = { getSortKey: getCreationKey };

export const BY_OLDEST_DATE = { getSortKey: getDateKey };
