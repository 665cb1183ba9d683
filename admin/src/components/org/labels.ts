import type { FeatureName, Role, Site } from '@shiftlark/domain/org';
import type { Region } from '@shiftlark/domain/time';

export const REGION_LABELS: Record<Region, string> = {
  'england-and-wales': 'England and Wales',
  scotland: 'Scotland',
  'northern-ireland': 'Northern Ireland',
};

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  manager: 'Manager',
};

export const FEATURE_TEXTS: Record<
  FeatureName,
  { label: string; description: string }
> = {
  locationCheckIn: {
    label: 'Location check-in',
    description: 'Staff must be at the site to clock in.',
  },
  plateClock: {
    label: 'Plate clocking',
    description:
      'Staff tap a plate at the entrance. With both checks on, either is enough.',
  },
  swaps: {
    label: 'Shift swaps',
    description: 'Staff swap shifts, and a manager approves.',
  },
  openShifts: {
    label: 'Open shifts',
    description: 'Staff pick up unfilled shifts.',
  },
  incidents: {
    label: 'Incident reports',
    description: 'Staff report incidents, with photos.',
  },
  refusedSales: {
    label: 'Refused sales',
    description: 'Staff record refused age-restricted sales.',
  },
  assistant: {
    label: 'Assistant',
    description: 'Managers ask questions about their team.',
  },
};

export function toOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function toSiteOptions(sites: Site[]) {
  return sites.map(({ id, name }) => ({ value: id, label: name }));
}

export function formatSiteNames(siteIds: string[], sites: Site[]): string {
  return siteIds
    .flatMap((siteId) => sites.find(({ id }) => id === siteId)?.name ?? [])
    .join(', ');
}
