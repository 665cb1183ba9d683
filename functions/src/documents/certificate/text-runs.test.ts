import { expect, test } from 'vitest';
import { splitTextRuns } from './text-runs';

test.each([
  ['Łukasz Żółć Llŷr', ['Łukasz Żółć Llŷr']],
  ['محمد علي', ['علي', ' ', 'محمد']],
  ['Ali (محمد علي)', ['Ali (', 'علي', ' ', 'محمد', ')']],
  ['عقد (2027)', ['(', '2027', ' )', 'عقد']],
])('the runs of %j are, from left to right, %j', (line, expected) => {
  expect(splitTextRuns(line).map(({ text }) => text)).toEqual(expected);
});
