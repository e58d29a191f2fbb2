import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import CodeScanner from './adapters/CodeScanner';
import DatePicker from './adapters/DatePicker';
import { pickDocument } from './adapters/documentPicker';
import { deleteDownloads, downloadFile } from './adapters/files';
import { previewCamera, useCameraAccess } from './adapters/previewCamera';
import { shareFile } from './adapters/share';
import { suppressNativeDriverWarning } from './suppressNativeDriverWarning';

/** @type {import('../src/hooks/useAdapters').Adapters} */
const adapters = {
  camera: { useCameraAccess, CodeScanner },
  DatePicker,
  files: { deleteDownloads, downloadFile },
  share: { shareFile },
  documentPicker: { pickDocument },
};

// The preview server proxies the API on the page's own origin.
function PreviewApp() {
  return <App adapters={adapters} apiUrl={window.location.origin} />;
}

suppressNativeDriverWarning();
window.previewCamera = previewCamera;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
