import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SYNC_INTERVAL_MS } from '../config/timeouts';
import { connectivityChanged } from '../store/connectionSlice';
import { selectSessionMember } from '../store/sessionSlice';
import { connectSyncSocket } from '../store/socketThunks';
import { requestSync } from '../store/syncThunks';

function useConnectivityTrigger(apiUrl) {
  const dispatch = useDispatch();
  useEffect(() => {
    // The default probes of both platforms use hosts that are blocked in China.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.status === 200,
      useNativeReachability: false,
    });
    let wasOnline = true;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // null means that NetInfo does not know yet.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      // NetInfo also reports changes of details such as the signal strength.
      if (isOnline === wasOnline) {
        return;
      }
      wasOnline = isOnline;
      dispatch(connectivityChanged(isOnline));
      if (isOnline) {
        dispatch(requestSync());
      }
    });
  }, [apiUrl, dispatch]);
}

function useForegroundTrigger() {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(requestSync());
      }
    });
    const interval = setInterval(() => {
      if (AppState.currentState !== 'background') {
        dispatch(requestSync());
      }
    }, SYNC_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(interval);
    };
  }, [dispatch]);
}

function useSocketTrigger(apiUrl) {
  const dispatch = useDispatch();
  const token = useSelector(state => state.session.token);
  const companyId = useSelector(state => selectSessionMember(state)?.companyId);
  useEffect(() => {
    if (!token || !companyId) {
      return undefined;
    }
    return dispatch(connectSyncSocket({ apiUrl, token, companyId }));
  }, [apiUrl, companyId, dispatch, token]);
}

/** Requests a sync whenever the server may have changes. Mount it once. */
export function useSyncTriggers(apiUrl) {
  useConnectivityTrigger(apiUrl);
  useForegroundTrigger();
  useSocketTrigger(apiUrl);
}
