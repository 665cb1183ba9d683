import type { Org, Site, User } from '../org';

/** The signed-in user's own record and settings, which the device caches for offline use. */
export interface Session {
  user: User;
  org: Org;
  /** The sites in `user.siteIds`, in that order. */
  sites: Site[];
}
