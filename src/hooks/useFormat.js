import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectAreCostsMasked,
  selectCurrency,
  selectTimeZone,
} from '../store/selectors/company';
import { createFormatters } from '../utils/formatters';

/** True below a CostScope whose amounts are all costs. */
export const CostScopeContext = createContext(false);

/** Returns formatters for the language and the company's currency and time zone. */
export function useFormat() {
  const { t } = useTranslation();
  const currency = useSelector(selectCurrency);
  const timeZone = useSelector(selectTimeZone);
  const areCostsMasked = useSelector(selectAreCostsMasked);
  const isCostScope = useContext(CostScopeContext);
  return useMemo(
    () =>
      createFormatters({ t, currency, timeZone, areCostsMasked, isCostScope }),
    [t, currency, timeZone, areCostsMasked, isCostScope],
  );
}
