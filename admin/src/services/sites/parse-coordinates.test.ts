import { expect, test } from 'vitest';
import { parseCoordinates } from './parse-coordinates';

test.each([
  '53.4808, -2.2426',
  ' (53.4808,−2.2426) ',
  '53.4808\t-2.2426',
  '53,4808; -2,2426',
  '53.4808° N, 2.2426° W',
  `53°28'50.9"N 2°14'33.4"W`,
  'https://maps.example/place/Town+Hall/@53.4,-2.3,17z/data=!3d53.4808!4d-2.2426',
  'https://maps.example/#map=17/53.4808/-2.2426',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(53.4808, 4),
    lng: expect.closeTo(-2.2426, 4),
  });
});

test.each([
  '',
  'M2 5DB',
  '53.4808',
  '53,4808',
  '53.4, -2.2',
  '153.4808, -2.2426',
])('refuses "%s"', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
