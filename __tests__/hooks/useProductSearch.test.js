import { act, renderHook } from '@testing-library/react-native';
import { useProductSearch } from '../../src/hooks/useProductSearch';
import { buildProduct } from '../support/factories';

const products = [buildProduct()];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSearch(initialQuery) {
  return renderHook(query => useProductSearch(products, query), {
    initialProps: initialQuery,
  });
}

test('returns substring matches at once', () => {
  expect(renderSearch('float').result.current).toHaveLength(1);
});

test('corrects a typo once typing pauses', () => {
  const { result } = renderSearch('floot');

  act(() => jest.advanceTimersByTime(350));

  expect(result.current).toHaveLength(1);
});

test('does not correct typos while typing continues', () => {
  const { result, rerender } = renderSearch('floo');

  act(() => jest.advanceTimersByTime(300));
  rerender('floot');
  act(() => jest.advanceTimersByTime(300));

  expect(result.current).toHaveLength(0);
});
