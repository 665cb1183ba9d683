import { listRecordsByIds } from '../db/read';
import type { HandlerTable } from '../http/handler';

export const authHandlers = {
  async getSession({ db, org, user }) {
    return { user, org, sites: await listRecordsByIds(db.sites, user.siteIds) };
  },
} satisfies HandlerTable;
