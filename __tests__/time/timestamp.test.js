import fc from 'fast-check';
import {
  clampTime,
  formatTimestamp,
  parseTimestamp,
} from '../../src/time/timestamp';

test.each([
  ['5', 5000],
  ['90', 90000],
  ['1:05', 65000],
  ['75:00', 4500000],
  ['00:01:05', 65000],
  ['25:00:00', 90000000],
  ['1:02:05.007', 3725007],
  ['99:59:59.999', 359999999],
  ['0:01.5', 1500],
  ['0:01.05', 1050],
  ['1.005', 1005],
  ['  1:05 ', 65000],
  ['\u3000１：２３．４５６\u3000', 83456],
  ['1：23。456', 83456],
])('parses "%s" as %i ms', (text, expectedMs) => {
  expect(parseTimestamp(text)).toBe(expectedMs);
});

test.each([
  '1:75',
  '1:5',
  '1:2:03',
  '1:60:00',
  '1:23.',
  '.5',
  '-5',
  '1e3',
  '1,000',
  '1:23.4567',
  '',
  ' ',
  '100:00:00',
  '6000:00',
  '360000',
  '1:00:00:00',
  '0:00:00:05',
  '1 :05',
  '1²',
])('rejects "%s"', text => {
  expect(parseTimestamp(text)).toBeNull();
});

test.each([
  [0, '0:00.000'],
  [83456, '1:23.456'],
  [3599999, '59:59.999'],
  [3600000, '1:00:00.000'],
  [-1500, '-0:01.500'],
])('formats %i ms as "%s"', (timeMs, expectedText) => {
  expect(formatTimestamp(timeMs)).toBe(expectedText);
});

test('parses every formatted time back to the same millisecond', () => {
  fc.assert(
    fc.property(fc.nat(359999999), timeMs => {
      expect(parseTimestamp(formatTimestamp(timeMs))).toBe(timeMs);
    }),
    {seed: 1, numRuns: 2000},
  );
});

test.each([
  [-1, 1000, 0],
  [500, 1000, 500],
  [1001, 1000, 1000],
  [360000000, null, 359999999],
])('clamps %i with durationMs %p to %i', (timeMs, durationMs, expectedMs) => {
  expect(clampTime(timeMs, durationMs)).toBe(expectedMs);
});
