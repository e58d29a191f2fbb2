import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

/**
 * Returns an opaque resultKey to pass to another screen as a route parameter.
 * onResult receives the value that the screen returns through useReturnResult.
 */
export function useScreenResult(onResult) {
  const navigation = useNavigation();
  const route = useRoute();
  const screenResult = route.params?.screenResult;
  const listenerId = useId();
  const notifyResult = useEffectEvent(onResult);

  useEffect(() => {
    if (screenResult?.listenerId === listenerId) {
      navigation.setParams({ screenResult: undefined });
      notifyResult(screenResult.value);
    }
  }, [navigation, listenerId, screenResult]);

  const navigatorKey = navigation.getState().key;
  return { listenerId, routeKey: route.key, navigatorKey };
}

/** Returns a function that goes back and passes its argument to the owner of params.resultKey. */
export function useReturnResult() {
  const navigation = useNavigation();
  const resultKey = useRoute().params?.resultKey;

  return function returnResult(value) {
    navigation.goBack();
    if (resultKey) {
      const { listenerId, routeKey, navigatorKey } = resultKey;
      navigation.dispatch({
        ...CommonActions.setParams({ screenResult: { listenerId, value } }),
        source: routeKey,
        target: navigatorKey,
      });
    }
  };
}
