// Hermes has no crypto.getRandomValues, which uuid needs. This import must come first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import CodeScanner from './src/adapters/CodeScanner';
import DatePicker from './src/adapters/DatePicker';
import { pickDocument } from './src/adapters/documentPicker';
import { deleteDownloads, downloadFile } from './src/adapters/files';
import { shareFile } from './src/adapters/share';
import { useCameraAccess } from './src/adapters/useCameraAccess';
import { getApiUrl } from './src/config/apiUrl';

/** @type {import('./src/hooks/useAdapters').Adapters} */
const adapters = {
  camera: { useCameraAccess, CodeScanner },
  DatePicker,
  files: { deleteDownloads, downloadFile },
  share: { shareFile },
  documentPicker: { pickDocument },
};

function PhoneApp() {
  return <App adapters={adapters} apiUrl={getApiUrl()} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
