import { renderHook } from '@testing-library/react-native';

import { useCodeDebounce } from '../../../src/hooks/scan/useCodeDebounce';

function renderDebounce() {
  const reportedCodes = [];
  const { result, rerender } = renderHook(
    isListening =>
      useCodeDebounce(code => reportedCodes.push(code), isListening),
    { initialProps: true },
  );
  return {
    reportedCodes,
    setListening: rerender,
    sendFrame: (...codes) => result.current.handleFrame(codes),
    typeCode: code => result.current.handleTypedCode(code),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['sendFrame', 'typeCode'])('%s', inputName => {
  test.each([
    [1499, ['A']],
    [1500, ['A', 'A']],
  ])('with the same code after %i ms reports %j', (delayMs, expectedCodes) => {
    const debounce = renderDebounce();
    debounce[inputName]('A');

    jest.advanceTimersByTime(delayMs);
    debounce[inputName]('A');

    expect(debounce.reportedCodes).toEqual(expectedCodes);
  });
});

test('reports a different code at once', () => {
  const { reportedCodes, sendFrame } = renderDebounce();

  sendFrame('A');
  sendFrame('A', 'B');

  expect(reportedCodes).toEqual(['A', 'B']);
});

test('reports a label held in view for 10 s once', () => {
  const { reportedCodes, sendFrame } = renderDebounce();

  for (let frameIndex = 0; frameIndex < 100; frameIndex += 1) {
    sendFrame('A');
    jest.advanceTimersByTime(100);
  }

  expect(reportedCodes).toEqual(['A']);
});

test('reports a label with two codes once', () => {
  const { reportedCodes, sendFrame } = renderDebounce();

  sendFrame('A', 'B');
  sendFrame('B', 'A');

  expect(reportedCodes).toEqual(['A']);
});

test('ignores the last label if it is back in view when a pause ends', () => {
  const { reportedCodes, sendFrame, setListening } = renderDebounce();
  sendFrame('A');
  setListening(false);
  jest.advanceTimersByTime(5000);

  setListening(true);
  sendFrame('A');

  expect(reportedCodes).toEqual(['A']);
});

test('defers a label that comes into view during a pause until it ends', () => {
  const { reportedCodes, sendFrame, setListening } = renderDebounce();
  setListening(false);
  sendFrame('B');
  expect(reportedCodes).toEqual([]);

  setListening(true);
  sendFrame('B');

  expect(reportedCodes).toEqual(['B']);
});
