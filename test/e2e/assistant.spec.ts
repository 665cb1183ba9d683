import { addDays, formatDayMonth } from '@shiftlark/domain/time';
import { createTestShifts } from '../support/rota';
import {
  expectNoAxeViolations,
  openMenuItem,
  openTab,
  signIn,
} from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { setOffline } from './support/stand-ins';

async function sendQuestion(page, question) {
  await page.getByLabel('Ask a question').fill(question);
  await getButton(page, 'Send').click();
}

test('a manager holds a conversation with the assistant', async ({ page }) => {
  const org = await createOrg();
  const [manager, tom] = await Promise.all([
    org.createManager({ name: 'Helen Marsden' }),
    org.createEmployee({ name: 'Tom Baker' }),
    org.createEmployee({ name: 'Tom Reid' }),
  ]);
  const date = addDays(org.createContext().today, 3);
  await createTestShifts(
    org,
    [0, 1, 2, 3, 4, 5].map((offset) => ({
      userId: tom.id,
      date: addDays(date, offset),
    })),
  );
  // The list is inverted, so the newest exchange is first in the document.
  const exchanges = page.getByTestId('exchange');
  const latestExchange = exchanges.first();

  await signIn(page, manager);
  await page.getByText('Ask about your team').click();
  await getButton(page, 'Who’s in now?').click();
  await expect(latestExchange).toContainText('Nobody is clocked in.');

  await sendQuestion(page, 'cancel toms shift');
  await expect(latestExchange).toContainText('I can’t change anything');
  await expect(getButton(latestExchange, 'Who’s on tomorrow?')).toBeVisible();

  await setOffline(page, true);
  await sendQuestion(page, `is tom wokring ${formatDayMonth(date)}`);
  await expect(getButton(page, 'Ask again')).toBeVisible();
  await setOffline(page, false);
  await getButton(page, 'Ask again').click();
  await expect(latestExchange).toContainText('Who do you mean?');
  await getButton(latestExchange, 'Tom Baker').click();
  await expect(latestExchange).toContainText('Tom Baker has 1 shift');
  await expect(latestExchange).toContainText('09:00–17:00');
  await expect(
    latestExchange.getByRole('group', { name: 'How I read your question' }),
  ).toHaveText(new RegExp(`Tom Baker.*Harbour House.*${formatDayMonth(date)}`));
  await expectNoAxeViolations(page);

  await sendQuestion(page, 'what about the next 14 days');
  await getButton(latestExchange, 'Show 2 more').click();
  await expect(page.getByRole('dialog').getByText('09:00–17:00')).toHaveCount(
    6,
  );
  await page.getByRole('dialog').getByText('09:00–17:00').last().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getHeading(page, 'Assistant')).toBeHidden();
  await getButton(page, 'Back').click();

  await getButton(latestExchange, 'Open Rota Editor').click();
  await expect(getHeading(page, 'Rota Editor')).toBeVisible();

  await page.reload();
  await openMenuItem(page, 'Assistant');
  await expect(exchanges).toHaveCount(5);
});

test('the assistant is hidden where its flag is off', async ({ page }) => {
  const org = await createOrg({ features: { assistant: false } });
  await signIn(page, await org.createManager());
  await expect(page.getByText('Your team', { exact: true })).toBeVisible();
  await openTab(page, 'More');
  await expect(page.getByText('Compliance', { exact: true })).toBeVisible();
  await expect(page.getByText('Ask about your team')).toHaveCount(0);
});
