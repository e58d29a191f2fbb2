import { isZero, negateMoney } from './decimal';

/** Returns the key in finance.kinds that names `entry`. */
export function getEntryKind({ type, isPrepayment, amount }) {
  if (isPrepayment) {
    return type === 'receipt' ? 'prepayment_in' : 'prepayment_out';
  }
  return isZero(amount) ? 'round_off' : type;
}

/** Returns the cash of `entry`, negative if it went out. */
export function getSignedAmount({ direction, amount }) {
  return direction === 'in' ? amount : negateMoney(amount);
}
