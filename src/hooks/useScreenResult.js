import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

/** Returns a resultKey to pass to another screen. onResult receives the value that it returns. */
export function useScreenResult(onResult) {
  const navigation = useNavigation();
  const screenResult = useRoute().params?.screenResult;
  const resultKey = useId();
  const notifyResult = useEffectEvent(onResult);

  useEffect(() => {
    if (screenResult?.resultKey === resultKey) {
      navigation.setParams({ screenResult: undefined });
      notifyResult(screenResult.value);
    }
  }, [navigation, resultKey, screenResult]);

  return resultKey;
}

/** Returns a function that goes back, passing its argument to the previous screen's useScreenResult. */
export function useReturnResult() {
  const navigation = useNavigation();
  const resultKey = useRoute().params?.resultKey;

  return function returnResult(value) {
    if (resultKey) {
      const { routes, index } = navigation.getState();
      navigation.dispatch({
        ...CommonActions.setParams({ screenResult: { resultKey, value } }),
        source: routes[index - 1].key,
      });
    }
    navigation.goBack();
  };
}
