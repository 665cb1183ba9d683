import path from 'node:path';
import { createPlateEvidence } from '@shiftlark/domain/clock';
import { toInstant } from '@shiftlark/domain/time';
import { ROOT_DIRECTORY } from '../../dev/runner/profile';
import { recordClockEvents } from '../support/timesheet';
import { signIn } from './support/app';
import { test } from './support/fixtures';
import {
  createSeededOrg,
  openScreen,
  setColorScheme,
  waitForContent,
} from './support/screens';

const LOCAL_HOUR = 15;
const CLOCK_TIMES = { in: '08:57', break_start: '12:31', break_end: '13:01' };

/** The server uses the system clock, so the organisation gets the time zone in which it is now `localHour`. */
function findTimezone(localHour) {
  // The sign of an `Etc/GMT` name is the opposite of its UTC offset.
  const hoursBehindUtc =
    ((new Date().getUTCHours() - localHour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function saveScreenshot(
  page,
  screen,
  expectedText,
  colorScheme = 'light',
) {
  await openScreen(page, screen);
  await waitForContent(page, expectedText);
  await setColorScheme(page, colorScheme);
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, `docs/images/${screen.toLowerCase()}.png`),
    style: '.panel-toggle { display: none; }',
    animations: 'disabled',
  });
}

test('saves the README’s screenshots', async ({ page, openDevice }) => {
  const timezone = findTimezone(LOCAL_HOUR);
  const { context, sites, createRequestContext, getLogin } =
    await createSeededOrg({ timezone });
  const employee = getLogin('Amara Okafor');
  await recordClockEvents(
    { db: context.db, createContext: createRequestContext },
    employee.id,
    Object.entries(CLOCK_TIMES).map(([type, time]) => [
      type,
      toInstant({ date: context.today, time, timezone }),
      type === 'in' ? createPlateEvidence(sites[0].plateIds[0]) : {},
    ]),
  );

  await signIn(page, employee);
  await saveScreenshot(page, 'Home', `In since ${CLOCK_TIMES.in}`);
  await saveScreenshot(page, 'Clock', 'Start break', 'dark');
  await saveScreenshot(page, 'Rota', 'Breaks');

  const managerPage = await openDevice();
  await signIn(managerPage, getLogin('Helen Marsden'));
  await saveScreenshot(managerPage, 'Approvals', 'Scheduled');
});
