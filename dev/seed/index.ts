import type { Dependencies } from '@shiftlark/functions/context';
import { seedDocuments } from './documents';
import { seedLeave } from './leave';
import { seedMessages } from './messages';
import { seedNotifications } from './notifications';
import { seedOrg, type SeededOrg, type SeedOptions } from './org';
import { CARE_ORG, SHOP_ORG, type OrgDefinition } from './organisations';
import { seedReports } from './reports';
import { seedRota } from './rota';
import { seedTimesheet } from './timesheet';

/** Each step can read what the earlier ones wrote. */
const SEED_STEPS = [
  seedRota,
  seedLeave,
  seedTimesheet,
  seedDocuments,
  seedMessages,
  seedReports,
  seedNotifications,
];

export async function seedOrgWithHistory(
  dependencies: Dependencies,
  definition: OrgDefinition,
  options: SeedOptions,
): Promise<SeededOrg> {
  const seededOrg = await seedOrg(dependencies, definition, options);
  for (const seedArea of SEED_STEPS) await seedArea(seededOrg);
  return seededOrg;
}

export async function seedDatabase(
  dependencies: Dependencies,
  options: SeedOptions,
): Promise<{ care: SeededOrg; shop: SeededOrg }> {
  return {
    care: await seedOrgWithHistory(dependencies, CARE_ORG, options),
    shop: await seedOrgWithHistory(dependencies, SHOP_ORG, options),
  };
}
