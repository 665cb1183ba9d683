import { parseDeepLink } from './deep-links';

const PATHS_BY_SCREEN = {
  Clock: 'clock',
  Rota: 'rota',
  ShiftDetail: 'shifts/:shiftId',
};

test.each([
  ['shiftlark://clock', { screen: 'Clock' }],
  ['uk.shiftlark.app:///clock', { screen: 'Clock' }],
  [
    'shiftlark://shifts/abc-1',
    { screen: 'ShiftDetail', params: { shiftId: 'abc-1' } },
  ],
  [
    'https://app.example/rota?date=2027-01-11',
    { screen: 'Rota', params: { date: '2027-01-11' } },
  ],
  ['https://app.example/', null],
  ['shiftlark://unknown', null],
  ['shiftlark://rota?date=2027-02-30', null],
  ['shiftlark://rota?tab=open&tab=mine', null],
  ['shiftlark://shifts/..%2Fusers', null],
  ['shiftlark://shifts/%E0%A4%A', null],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url, { screens: PATHS_BY_SCREEN })).toEqual(
    expectedLink,
  );
});
