const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844 };
const TABLET_HEIGHT = 820;

// In a browser, AsyncStorage keeps the app's session in IndexedDB.
function buildStorageState(origin, { token, email, members, member }) {
  const session = { token, email, members, memberId: member?.id ?? null };
  const store = {
    name: 'entries',
    autoIncrement: false,
    indexes: [],
    records: [{ key: 'session', value: JSON.stringify(session) }],
  };
  const database = { name: 'panebook', version: 1, stores: [store] };
  return {
    cookies: [],
    origins: [{ origin, localStorage: [], indexedDB: [database] }],
  };
}

// Runs in the page.
function readStoredValues() {
  return new Promise(resolve => {
    indexedDB.open('panebook').onsuccess = ({ target }) => {
      const request = target.result
        .transaction('entries')
        .objectStore('entries')
        .getAll();
      request.onsuccess = () => resolve(request.result);
    };
  });
}

function hideCameraControls() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('.preview-camera-controls { display: none; }');
  document.adoptedStyleSheets.push(styleSheet);
}

function getViewport(width, height) {
  return { width, height: height ?? HEIGHTS_BY_WIDTH[width] ?? TABLET_HEIGHT };
}

async function createBrowserContext(
  browser,
  previewUrl,
  { account, language, width = 390, height, theme = 'light' },
) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    colorScheme: theme,
    locale: LOCALES[language],
    storageState: account && buildStorageState(previewUrl, account),
    viewport: getViewport(width, height),
  });
  await context.addInitScript(hideCameraControls);
  return context;
}

module.exports = { createBrowserContext, getViewport, readStoredValues };
