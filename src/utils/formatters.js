import dayjs from 'dayjs';
import { hasSize } from './area';
import { isCostKind, MASKED_VALUE } from './costMask';
import { addDays, getToday, getZonedDateTime, isCalendarMonth } from './dates';
import { isPositive, toDecimal } from './decimal';
import {
  EMPTY_VALUE,
  formatCurrency,
  formatNumber,
  formatQty,
  getCurrencySymbol,
  isAbsent,
} from './formatNumbers';
import { convertKgToWeightCases } from './glassTotals';
import { GLASS_TYPES, PAYMENT_METHODS } from './presets';
import { joinDetails } from './text';

function createMoneyFormatters({ t, currency, areCostsMasked, isCostScope }) {
  const formatAmount = (amount, options) =>
    formatCurrency(amount, currency, options);
  const formatCost = (amount, options) =>
    areCostsMasked ? MASKED_VALUE : formatAmount(amount, options);
  const formatMoney = isCostScope ? formatCost : formatAmount;
  const appendUnit = (text, unit) =>
    `${text}/${t(`glass.unitSingular.${unit}`)}`;
  return {
    currencySymbol: getCurrencySymbol(currency).trim(),
    formatMoney,
    formatCost,
    /** For an amount that is outside the CostScope of its `kind`. */
    formatMoneyOfKind: (kind, amount, options) =>
      (isCostKind(kind) ? formatCost : formatAmount)(amount, options),
    formatUnitPrice: (amount, unit) => appendUnit(formatMoney(amount), unit),
    formatUnitCost: (amount, unit) => appendUnit(formatCost(amount), unit),
    formatPaymentMethod: method =>
      PAYMENT_METHODS.includes(method)
        ? t(`glass.paymentMethods.${method}`)
        : method ?? '',
  };
}

function createQtyFormatters({ t }) {
  const formatUnit = (unit, qty) =>
    toDecimal(qty).abs().equals(1)
      ? t(`glass.unitSingular.${unit}`)
      : t(`glass.unitPlural.${unit}`);
  const formatQtyWithUnit = (qty, unit, options) =>
    `${formatQty(qty, unit, options)} ${formatUnit(unit, qty)}`;
  const formatPieceCount = pieceCount => formatQtyWithUnit(pieceCount, 'piece');
  // Chinese has one word for sheets and pieces, so a total names the pieces as cut.
  const formatCutPieces = pieceCount =>
    t('glass.cutPieces', { pieces: formatPieceCount(pieceCount) });
  const formatWeight = weightKg => `${formatNumber(weightKg)}\u00A0kg`;
  const formatWeightCaseCount = weightKg =>
    formatNumber(convertKgToWeightCases(weightKg), { decimalPlaces: 2 });
  return {
    formatNumber,
    formatQty,
    formatUnit,
    formatQtyWithUnit,
    formatPieceCount,
    formatCutPieces,
    formatWeight,
    formatWeightCaseCount,
    formatWeightCases: weightKg =>
      t('glass.weightCases', { caseCount: formatWeightCaseCount(weightKg) }),
    /** Takes the result of calculateGlassTotals. */
    formatGlassTotals: ({ sheetQty, pieceCount, areaM2, weightKg }) =>
      joinDetails([
        isPositive(sheetQty) && formatQtyWithUnit(sheetQty, 'sheet'),
        isPositive(pieceCount) && formatCutPieces(pieceCount),
        isPositive(areaM2) && formatQtyWithUnit(areaM2, 'm2'),
        isPositive(weightKg) && formatWeight(weightKg),
      ]),
    formatPercent: percent =>
      isAbsent(percent)
        ? EMPTY_VALUE
        : `${formatNumber(percent, { decimalPlaces: 1 })}%`,
  };
}

function createGlassFormatters({ t }) {
  return {
    formatSize: size =>
      hasSize(size) ? `${size.widthMm} × ${size.heightMm}` : '',
    formatThickness: thicknessMm =>
      isAbsent(thicknessMm) ? '' : `${formatNumber(thicknessMm)} mm`,
    formatGlassType: glassType =>
      GLASS_TYPES.includes(glassType)
        ? t(`glass.types.${glassType}`)
        : glassType ?? '',
  };
}

function createDateFormatters({ t, timeZone }) {
  // `value` is a business date (YYYY-MM-DD) or an ISO timestamp.
  const toDate = value =>
    value.includes('T') ? getZonedDateTime(value, timeZone).date : value;
  const createFormatter = patternName => value =>
    value
      ? dayjs(toDate(value)).format(t(`glass.datePatterns.${patternName}`))
      : EMPTY_VALUE;
  const formatDate = createFormatter('date');
  const formatTime = timestamp =>
    timestamp ? getZonedDateTime(timestamp, timeZone).time : EMPTY_VALUE;

  function formatRelativeDate(value) {
    const today = getToday(timeZone);
    const date = toDate(value);
    if (date === today) {
      return t('glass.today');
    }
    return date === addDays(today, -1)
      ? t('glass.yesterday')
      : formatDate(date);
  }

  function formatDateRange({ startDate, endDate }) {
    if (startDate === endDate) {
      return formatDate(startDate);
    }
    if (isCalendarMonth({ startDate, endDate })) {
      return createFormatter('month')(startDate);
    }
    const isOneYear = dayjs(startDate).isSame(endDate, 'year');
    const formatStart = createFormatter(isOneYear ? 'rangeStart' : 'date');
    const formatEnd = createFormatter(isOneYear ? 'rangeEnd' : 'date');
    return `${formatStart(startDate)} – ${formatEnd(endDate)}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatWeekdayDate: createFormatter('weekdayDate'),
    formatAxisDate: createFormatter('axisDate'),
    formatAxisMonth: createFormatter('axisMonth'),
    formatShortDate: createFormatter('shortDate'),
    formatMonth: createFormatter('month'),
    formatRelativeDate,
    formatTime,
    formatDateTime: timestamp =>
      `${formatDate(timestamp)} ${formatTime(timestamp)}`,
  };
}

/** `settings` is {t, currency, timeZone, areCostsMasked, isCostScope}. */
export function createFormatters(settings) {
  return {
    ...createMoneyFormatters(settings),
    ...createQtyFormatters(settings),
    ...createGlassFormatters(settings),
    ...createDateFormatters(settings),
  };
}
