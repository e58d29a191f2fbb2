const { defineScenarios } = require('../support/scenarios');

const ROUTE_NAMES = [
  'Home',
  'Products',
  'Sales',
  'Purchases',
  'Stock',
  'Finance',
  'Contacts',
  'Team',
  'Warehouses',
];

// Runs in the page. Without its stored cache, the app waits for a first sync.
function deleteStoredCache() {
  return new Promise(resolve => {
    indexedDB.open('panebook').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      transaction
        .objectStore('entries')
        .delete(IDBKeyRange.bound('cache', 'cache\uffff'));
      transaction.oncomplete = () => resolve();
    };
  });
}

async function relaunchWithoutCache(page, handleSyncRoute) {
  await page.route(/\/sync(\?|$)/, handleSyncRoute);
  await page.reload();
  await page.evaluate(deleteStoredCache);
  await page.reload();
}

for (const routeName of ROUTE_NAMES) {
  defineScenarios('firstLoad', {
    [`loading${routeName}`]: {
      isLoading: true,
      async run({ device, page, t }) {
        await relaunchWithoutCache(page, () => {});
        await device.openRoute(routeName);
        await page
          .getByRole('progressbar', { name: t('common.loading') })
          .waitFor();
      },
    },

    async [`error${routeName}`]({ device, page, t }) {
      await relaunchWithoutCache(page, route => route.fulfill({ status: 503 }));
      await device.openRoute(routeName);
      await device.getButton(t('common.retry')).waitFor();
    },
  });
}
