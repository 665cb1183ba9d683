import { expect, test } from 'vitest';
import { findQueryViolation } from './index-coverage';

function createQuery(...filters) {
  return {
    from: [{ collectionId: 'shifts' }],
    where: {
      compositeFilter: {
        filters: filters.map(([fieldPath, op, valueCount = 0]) => ({
          fieldFilter: {
            field: { fieldPath },
            op,
            value: { arrayValue: { values: Array(valueCount) } },
          },
        })),
      },
    },
  };
}

const RANGE_FILTERS = [
  ['start', 'GREATER_THAN'],
  ['start', 'LESS_THAN'],
  ['end', 'GREATER_THAN'],
];
const FIELD_OVERRIDES = [
  { collectionGroup: 'shifts', fieldPath: 'end', indexes: [] },
];

test.each([
  [undefined, [['userId', 'IN', 24], ...RANGE_FILTERS]],
  [
    'A query of shifts has 101 components',
    [['userId', 'IN', 25], ...RANGE_FILTERS],
  ],
  [
    'A query of shifts has 40 disjunctions',
    [
      ['siteIds', 'ARRAY_CONTAINS_ANY', 10],
      ['status', 'IN', 4],
    ],
  ],
  ['A query of shifts needs the exempted index of end', [['end', 'EQUAL']]],
])('findQueryViolation returns %s', (expected, filters) => {
  expect(findQueryViolation(createQuery(...filters), [], FIELD_OVERRIDES)).toBe(
    expected,
  );
});
