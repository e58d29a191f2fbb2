import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onReceive(value)` each time a tab is opened with `params[paramName]`. A tab
 * stays mounted, so the param is then cleared and the same value can arrive again.
 */
export function useParamHandler(paramName, onReceive) {
  const navigation = useNavigation();
  const value = useRoute().params?.[paramName];
  const receiveValue = useEffectEvent(onReceive);

  useEffect(() => {
    if (value !== undefined) {
      receiveValue(value);
      navigation.setParams({ [paramName]: undefined });
    }
  }, [navigation, paramName, value]);
}
