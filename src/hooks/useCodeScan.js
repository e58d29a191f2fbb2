import { useNavigation } from '@react-navigation/native';

import { useScreenResult } from './useScreenResult';

/** Returns openScanner(), which scans one code on its own screen and passes it to `onCode`. */
export function useCodeScan(onCode) {
  const navigation = useNavigation();
  const resultKey = useScreenResult(onCode);
  return function openScanner() {
    navigation.navigate('CodeScan', { resultKey });
  };
}
