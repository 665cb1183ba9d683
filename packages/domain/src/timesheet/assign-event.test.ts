import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CLOCK_EVENT_TYPES } from '../clock';
import { sortBy } from '../common';
import { addMinutes } from '../time';
import { assignClockEvent } from './assign-event';
import { editEntry } from './changes';
import { createEntry } from './entry';

const owner = {
  user: { id: 'user', name: 'Amy', siteIds: ['site'] },
  site: { id: 'site', name: 'Site' },
  timezone: 'Europe/London',
};
const manualTimes = {
  start: '2027-01-11T14:00:00.000Z',
  end: '2027-01-11T20:00:00.000Z',
  breaks: [],
};
const source = {
  id: 'manual',
  at: manualTimes.end,
  actor: { id: 'manager', name: 'Helen' },
  note: '',
};
const manualEntry = editEntry(
  createEntry('manual', manualTimes.start, owner),
  source,
  manualTimes,
  owner.timezone,
);

const CLOCK_OUT_PAST_NEXT_ENTRY_ROWS = [
  ['in', 0],
  ['out', 51],
  ['out', 15],
  ['in', 33],
  ['out', 63],
  ['in', 22],
];

it('keeps entries disjoint, every accepted event stored once and manual hours unchanged, in any order of arrival', () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom(...CLOCK_EVENT_TYPES),
    fc.integer({ min: 0, max: 288 }),
  );
  fc.assert(
    fc.property(
      fc.array(rowArbitrary, { maxLength: 40, size: 'max' }),
      (rows) => {
        const entriesById = new Map([[manualEntry.id, manualEntry]]);
        const listEntries = () =>
          sortBy([...entriesById.values()], ({ start }) => start);
        const acceptedIds = [];
        for (const [index, [type, slotIndex]] of rows.entries()) {
          const at = addMinutes('2027-01-11T00:00:00Z', 10 * slotIndex);
          const { changedEntries } = assignClockEvent(
            {
              previous: listEntries().findLast(({ start }) => start <= at),
              next: listEntries().find(({ start }) => start > at),
            },
            {
              id: `event-${index}`,
              type,
              at,
              deviceAt: at,
              receivedAt: at,
              method: 'tap',
              flags: [],
              effect: 'applied',
            },
            owner,
          );
          if (changedEntries) acceptedIds.push(`event-${index}`);
          for (const entry of changedEntries ?? [])
            entriesById.set(entry.id, entry);
        }

        const entries = listEntries();
        expect(
          entries.flatMap(({ events }) => events.map(({ id }) => id)).sort(),
        ).toEqual(acceptedIds.sort());
        expect(entriesById.get(manualEntry.id)).toMatchObject({
          ...manualTimes,
          workedMin: 360,
        });
        for (const [
          index,
          { start, end, workedMin, breakMin },
        ] of entries.entries()) {
          expect(Math.min(workedMin, breakMin)).toBeGreaterThanOrEqual(0);
          expect((end ?? start) <= (entries[index + 1]?.start ?? '9999')).toBe(
            true,
          );
        }
      },
    ),
    { seed: 1, numRuns: 500, examples: [[CLOCK_OUT_PAST_NEXT_ENTRY_ROWS]] },
  );
});
