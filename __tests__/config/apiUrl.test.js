import { TurboModuleRegistry } from 'react-native';

import { getApiUrl } from '../../src/config/apiUrl';

test('uses the host that served the bundle in development', () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getConstants: () => ({
      scriptURL: 'http://laptop.test:8081/index.bundle?platform=ios',
    }),
  });

  expect(getApiUrl()).toBe('http://laptop.test:8000');
});
