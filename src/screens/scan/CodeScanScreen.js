import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import FullScreenScanner from '../../components/scan/FullScreenScanner';
import { useReturnResult } from '../../hooks/useScreenResult';

/** Scans one code for the caller of useCodeScan. */
export default function CodeScanScreen({ navigation }) {
  const { t } = useTranslation();
  const returnResult = useReturnResult();

  function returnCode(code) {
    // A frame with another code can arrive before the screen unmounts.
    if (navigation.isFocused()) {
      returnResult(code);
    }
  }

  return (
    <FullScreenScanner
      heading={
        <AppText role="heading" variant="heading" tone="onBrand">
          {t('scan.scanCode')}
        </AppText>
      }
      onCode={returnCode}
    />
  );
}
