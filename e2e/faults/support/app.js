const WebSocket = require('ws');
const {
  requireAppModule,
} = require('../../../scripts/support/requireAppModule');

// The phoenix client uses this global, which phones have and Node 20 lacks.
global.WebSocket = WebSocket;

const MODULE_PATHS = [
  'store/cacheBounds',
  'store/cacheSlice',
  'store/createStore',
  'store/queueDependencies',
  'store/queueRows',
  'store/queueSlice',
  'store/queueThunks',
  'store/selectors/company',
  'store/selectors/records',
  'store/selectors/stock',
  'store/sessionThunks',
  'store/socketThunks',
  'store/syncThunks',
  'store/table',
  'utils/orders',
];

// The app's code that the fault tests run.
module.exports = Object.assign({}, ...MODULE_PATHS.map(requireAppModule));
