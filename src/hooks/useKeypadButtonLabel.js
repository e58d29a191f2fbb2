import { useTranslation } from 'react-i18next';

/**
 * Returns the inputAccessoryViewButtonLabel of an input. The number pads of iOS have no return
 * key, so React Native adds a button above them, in English by default.
 *
 * The button keeps its first label when 'next' becomes 'done', so that label must suit both.
 */
export function useKeypadButtonLabel(returnKeyType) {
  const { t } = useTranslation();
  return t(returnKeyType === 'next' ? 'common.continue' : 'common.done');
}
