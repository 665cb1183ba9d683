import { ApiError } from '@shiftlark/api';
import { normalizeSearchText, sortByName } from '@shiftlark/domain/common';
import {
  MAX_SITES_PER_ORG,
  pickChangedFields,
  type Site,
  type SiteSettings,
} from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';
import { publishChange } from '../notifications/publish-change';
import { describeChanges } from './describe-changes';
import { writeAuditRecord } from './write-audit-record';

export async function listSites({ db }: OrgContext): Promise<Site[]> {
  return sortByName(await listRecords(db.sites), ({ name }) => name);
}

/** The staff import selects a site by name, and the clock selects one by plate, so both are unique. */
function assertSiteUnique(site: SiteSettings, otherSites: Site[]): void {
  for (const { id, name, plateIds } of otherSites) {
    if (normalizeSearchText(name) === normalizeSearchText(site.name)) {
      throw new ApiError('site_name_duplicate', `name belongs to site ${id}`);
    }
    const plateId = site.plateIds.find((candidate) =>
      plateIds.includes(candidate),
    );
    if (plateId)
      throw new ApiError(
        'plate_duplicate',
        `plateId ${plateId} belongs to site ${id}`,
        { plateId, siteName: name },
      );
  }
}

/** Creates the site with `id`, or replaces its settings. */
export function saveSite(
  context: OrgContext,
  { id, ...settings }: SiteSettings & { id: string },
): Promise<Site> {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const sites = await listRecords(db.sites, transaction);
    const previousSite = sites.find((site) => site.id === id);
    if (!previousSite && sites.length >= MAX_SITES_PER_ORG) {
      throw new ApiError(
        'site_limit_reached',
        `The organisation has ${sites.length} sites`,
        { maxSiteCount: MAX_SITES_PER_ORG },
      );
    }
    assertSiteUnique(
      settings,
      sites.filter((site) => site !== previousSite),
    );

    const changes = previousSite
      ? pickChangedFields<Site>(previousSite, settings)
      : settings;
    if (previousSite && Object.keys(changes).length === 0) return previousSite;

    const site = { ...settings, id, updatedAt: now };
    transaction.set(db.sites.doc(id), site);
    writeAuditRecord(context, transaction, {
      recordId: id,
      userIds: [],
      ...(previousSite
        ? { action: 'site_updated', ...describeChanges(previousSite, changes) }
        : { action: 'site_created', summary: `Added the site ${site.name}` }),
    });
    publishChange(context, transaction, ['auth'], { siteIds: [id] });
    return site;
  });
}
