import { randomUUID } from 'node:crypto';
import { routes } from '@shiftlark/api';
import {
  clockEventPayloadSchema,
  MAX_CLOCK_EVENTS_PER_REQUEST,
} from '@shiftlark/domain/clock';
import { splitIntoChunks } from '@shiftlark/domain/common';
import { listRecords } from '@shiftlark/functions/db/read';
import { expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { buildClockEvent } from '../../support/timesheet';
import { NOW } from './support/records';
import {
  listDateVariants,
  listInvalidFieldVariants,
  listSuffixVariants,
  listUnknownFieldVariants,
} from './support/variants';

// The route's schema leaves each event untyped, so the route table derives no variants of its fields.
test('every variant of a clock event gets its own result', async () => {
  const employee = await (await server.createOrg()).createEmployee();
  const input = buildClockEvent(employee, 'in', NOW, {
    formatVersion: 1,
    lat: 53.8,
    lng: -1.55,
    accuracyM: 5,
    isMocked: false,
    plateId: '04A23B1C',
    settingsUpdatedAt: NOW,
  });
  const request = {
    route: { ...routes.sendClockEvents, input: clockEventPayloadSchema },
    input,
    idNames: new Set([input.id, input.userId, input.siteId]),
  };
  const events = [
    ...listDateVariants(request, '1900-01-01'),
    ...listDateVariants(request, '2199-12-31'),
    ...listInvalidFieldVariants(request),
    ...listUnknownFieldVariants(request),
    ...listSuffixVariants(request, '\ud83d'),
  ].map(({ input: event }) =>
    event.id === input.id ? { ...event, id: randomUUID() } : event,
  );

  for (const chunk of splitIntoChunks(events, MAX_CLOCK_EVENTS_PER_REQUEST)) {
    const { results } = await employee.api.sendClockEvents({
      deviceTime: NOW,
      events: chunk,
    });
    expect(results.map(({ id }) => id)).toEqual(
      chunk.map(({ id }) => id).filter((id) => typeof id === 'string'),
    );
  }
});

test('an event with a foreign userId or siteId is rejected and creates no entry', async () => {
  const [org, otherOrg] = await Promise.all([
    server.createOrg(),
    server.createOrg(),
  ]);
  const [employee, colleague, otherSite] = await Promise.all([
    org.createEmployee(),
    org.createEmployee(),
    org.createSite({ name: 'Mill Lane' }),
  ]);
  const response = await employee.api.sendClockEvents({
    deviceTime: NOW,
    events: [
      { userId: colleague.id },
      { siteId: otherSite.id },
      { siteId: otherOrg.site.id },
    ].map((fields) => buildClockEvent(employee, 'in', NOW, fields)),
  });
  expect(response.results.map(({ syncState }) => syncState)).toEqual([
    'rejected',
    'rejected',
    'rejected',
  ]);
  expect(JSON.stringify(response)).not.toContain(otherSite.name);
  expect(await listRecords(org.db.timesheetEntries)).toEqual([]);
});
