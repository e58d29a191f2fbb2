import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCurrency, selectTimeZone } from '../store/selectors/company';
import { createFormatters } from '../utils/formatters';

/** Returns formatters for the language and the company's currency and time zone. */
export function useFormat() {
  const { t } = useTranslation();
  const currency = useSelector(selectCurrency);
  const timeZone = useSelector(selectTimeZone);
  const areCostsMasked = useSelector(state => state.preferences.areCostsMasked);
  return useMemo(
    () => createFormatters({ t, currency, timeZone, areCostsMasked }),
    [t, currency, timeZone, areCostsMasked],
  );
}
