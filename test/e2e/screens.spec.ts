import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { CONSOLE_PATH } from '../../dev/gateway-contract';
import { ROOT_DIRECTORY } from '../../dev/runner/profile';
import {
  expectNoAxeViolations,
  submitCredentials,
  submitManagerCode,
  waitForManagerCode,
} from './support/app';
import { DESKTOP_VIEWPORT } from './support/console';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { listScreenVisits } from './support/screen-visits';
import {
  createSeededOrg,
  openScreen,
  setColorScheme,
  waitForContent,
} from './support/screens';
import { setStandInState } from './support/stand-ins';

const PHONE_VIEWPORT = { width: 360, height: 780 };

/** Chromium logs every 4xx response, including the `two_step_required` that opens the code screen. */
const TWO_STEP_RESPONSE_ERROR = expect.stringMatching(
  /status of 403.*\/session$/,
);

const CONSOLE_VISITS = [
  ['OrgSettings', 'organisation', 'Save settings'],
  ['Sites', 'sites', 'Rowan House'],
  ['Staff', 'staff', 'Amara Okafor'],
  ['StaffImport', 'staff/import', 'Download template'],
  ['Payslips', 'payslips', 'Pay date'],
  ['Contracts', 'contracts', 'Not signed'],
  ['Policies', 'policies', 'Signatures'],
  ['PayrollExport', 'payroll-export', 'Download CSV'],
  ['AuditLog', 'audit-log', 'What happened'],
];

/** Returns the keys of every area's `screens`. The files are parsed, because Node cannot import React Native. */
function listRegisteredScreenNames() {
  const directory = path.join(ROOT_DIRECTORY, 'app/src/navigation/areas');
  const screenNames = [];
  function visitNode(node) {
    if (ts.isPropertyAssignment(node) && node.name.text === 'screens')
      screenNames.push(
        ...node.initializer.properties.map(({ name }) => name.text),
      );
    else ts.forEachChild(node, visitNode);
  }
  for (const fileName of readdirSync(directory)) {
    const source = readFileSync(path.join(directory, fileName), 'utf8');
    visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));
  }
  return screenNames;
}

function listConsolePageNames() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'admin/src/pages'), {
    recursive: true,
  }).flatMap((filePath) => /(\w+)Page\.tsx$/.exec(filePath)?.[1] ?? []);
}

/** `checkScreen` asserts that the open screen has no axe violation in either theme, and that `page` has logged only `expectedErrors`. */
function createScreenChecker(page) {
  const checkedNames = new Set();
  const errorTexts = [];
  const colorSchemes = ['light', 'dark'];
  page.on('pageerror', (error) => errorTexts.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error')
      errorTexts.push(`${message.text()} ${message.location().url}`);
  });

  const checkScreen = (name, expectedText, expectedErrors = []) =>
    test.step(name, async () => {
      await waitForContent(page, expectedText);
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        await expectNoAxeViolations(page);
      }
      // The next screen starts in the current theme, which halves the number of switches.
      colorSchemes.reverse();
      expect(errorTexts.splice(0), `console errors of ${name}`).toEqual(
        expectedErrors,
      );
      checkedNames.add(name);
    });
  return { checkScreen, checkedNames };
}

let seededOrg;
let visits;

// One worker runs the file, so that it seeds once.
test.describe.configure({ mode: 'default' });
test.use({
  viewport: PHONE_VIEWPORT,
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeAll(async () => {
  seededOrg = await createSeededOrg();
  visits = await listScreenVisits(
    seededOrg.context,
    seededOrg.getLogin('Amara Okafor'),
    seededOrg.manager,
  );
});

async function checkVisits(page, checkScreen, screenVisits) {
  for (const { screen, params, expectedText } of screenVisits) {
    await openScreen(page, screen, params);
    await checkScreen(screen, expectedText);
  }
}

test('every registered app screen has a visit', () => {
  const visitedNames = [...visits.employeeVisits, ...visits.managerVisits].map(
    ({ screen }) => screen,
  );
  expect(new Set(visitedNames)).toEqual(new Set(listRegisteredScreenNames()));
});

test('employee screens have no axe violation and no console error', async ({
  page,
}) => {
  const { checkScreen } = createScreenChecker(page);
  await page.goto('/');
  await getButton(page, 'Forgotten your password?').click();
  await checkScreen('ForgotPassword', 'Send link');
  await page.getByRole('button', { name: /^Back to sign/ }).click();
  await checkScreen('SignIn', 'Organisation code');
  await setStandInState(page, 'biometricKind', 'face_id');
  await submitCredentials(page, seededOrg.getLogin('Amara Okafor'));
  await checkScreen('Enrolment', 'Use Face ID');
  await getButton(page, 'Use Face ID').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await checkVisits(page, checkScreen, visits.employeeVisits);

  await setStandInState(page, 'biometricResult', 'failure');
  await page.goto('/');
  await checkScreen('Unlock', 'That didn’t unlock it');
});

test('manager screens have no axe violation and no console error', async ({
  page,
}) => {
  const { checkScreen } = createScreenChecker(page);
  const manager = seededOrg.getLogin(seededOrg.manager.name);
  await page.goto('/');
  await submitCredentials(page, manager);
  await checkScreen('ManagerCode', '6-digit code', [TWO_STEP_RESPONSE_ERROR]);
  await submitManagerCode(page, await waitForManagerCode(manager));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await checkVisits(page, checkScreen, visits.managerVisits);
});

test('every console page has no axe violation and no console error', async ({
  page,
}) => {
  const { checkScreen, checkedNames } = createScreenChecker(page);
  // A second admin, whose mailbox has no earlier two-step code.
  const admin = seededOrg.getLogin('David Osei');
  await seededOrg.context.db.users.doc(admin.id).update({ isAdmin: true });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${CONSOLE_PATH}#/set-password`);
  await checkScreen('SetPassword', 'This link has expired');
  await page.goto(`${CONSOLE_PATH}#/`);
  await checkScreen('SignIn', 'Employer console');
  await submitCredentials(page, admin);
  const code = await waitForManagerCode(admin);
  await expect(getButton(page, 'Send a new code')).toBeEnabled();
  await checkScreen('TwoStep', '6-digit code', [TWO_STEP_RESPONSE_ERROR]);
  await submitManagerCode(page, code);
  await checkScreen('Overview', 'You’re all set up');

  for (const [name, hashPath, expectedText] of CONSOLE_VISITS) {
    await page.goto(`${CONSOLE_PATH}#/${hashPath}`);
    await checkScreen(name, expectedText);
  }
  // In a narrow window, the table becomes a scrollable region.
  await page.setViewportSize(PHONE_VIEWPORT);
  await checkScreen('AuditLog', 'What happened');
  expect(checkedNames).toEqual(new Set(listConsolePageNames()));
});
