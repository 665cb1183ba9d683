import { parseArgs } from 'node:util';
import {
  DEFAULT_ORG_SETTINGS,
  newOrgCodeSchema,
  orgSettingsSchema,
  userProfileSchema,
} from '@shiftlark/domain/org';
import { reach, ValidationError, type Schema } from 'yup';
import { createOrgWithAdmin } from '../src/org/create-org';
import { createProductionDependencies } from '../src/production/create-dependencies';
import { loadProjectSettings, runMain } from './script-support';

const USAGE =
  'Usage: npm run org:create -- --project ID --code CODE --name NAME --admin-name NAME --admin-email EMAIL [--settings FILE]';
const OPTION_NAMES = [
  'project',
  'settings',
  'code',
  'name',
  'admin-name',
  'admin-email',
] as const;

runMain(async () => {
  const { values } = parseArgs({
    options: Object.fromEntries(
      OPTION_NAMES.map((name) => [name, { type: 'string' } as const]),
    ),
  });

  function readOption(
    name: (typeof OPTION_NAMES)[number],
    schema: ReturnType<typeof reach>,
  ): string {
    try {
      return (schema as Schema<string>).validateSync(values[name]);
    } catch (error) {
      throw ValidationError.isError(error)
        ? new Error(`--${name}: ${error.message}\n${USAGE}`)
        : error;
    }
  }

  const orgId = readOption('code', newOrgCodeSchema);
  const settings = {
    ...DEFAULT_ORG_SETTINGS,
    name: readOption('name', reach(orgSettingsSchema, 'name')),
  };
  const admin = {
    name: readOption('admin-name', reach(userProfileSchema, 'name')),
    email: readOption('admin-email', reach(userProfileSchema, 'email')),
  };
  loadProjectSettings(values.project ?? '', values.settings);

  // This command verifies no manager code and sends no push notification.
  const dependencies = createProductionDependencies({
    managerCodeSecret: '',
    apnsKey: '',
    getCurrentTime: () => new Date().toISOString(),
  });
  await createOrgWithAdmin(dependencies, orgId, settings, admin);
  console.log(
    `Created ${settings.name} with code "${orgId}", and invited ${admin.email}.`,
  );
});
