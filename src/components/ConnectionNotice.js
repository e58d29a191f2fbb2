import { useSyncStatus } from '../hooks/useSyncStatus';
import Banner from './Banner';

/** Shows `message` while the device is offline, on a screen whose changes are not queued. */
export default function ConnectionNotice({ message }) {
  const { isOnline } = useSyncStatus();

  return isOnline ? null : <Banner icon="wifi-off" message={message} />;
}
