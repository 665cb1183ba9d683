import { normalizeSearchText } from '@shiftlark/domain/common';
import {
  createFeatures,
  DEFAULT_ORG_SETTINGS,
  type OrgSettings,
  type Site,
  type UserProfile,
} from '@shiftlark/domain/org';

/** `day` is 09:00-17:00; the rota seed assigns the times of the others. */
export type ShiftPattern = 'early' | 'day' | 'late' | 'night';

export interface StaffDefinition extends Partial<UserProfile> {
  name: string;
  siteIds: string[];
  shiftPattern: ShiftPattern;
  ageYears: number;
  serviceMonths: number;
  /** Lists the user among the test logins. */
  loginDescription?: string;
}

export interface OrgDefinition {
  code: string;
  settings: OrgSettings;
  sites: Omit<Site, 'updatedAt'>[];
  staff: StaffDefinition[];
}

type StaffRow = [
  name: string,
  shiftPattern: ShiftPattern,
  workingDays: number[],
  ageYears: number,
  serviceMonths: number,
  overrides?: Partial<StaffDefinition>,
];

function defineStaff(siteId: string, rows: StaffRow[]): StaffDefinition[] {
  return rows.map(
    ([
      name,
      shiftPattern,
      workingDays,
      ageYears,
      serviceMonths,
      overrides,
    ]) => ({
      name,
      siteIds: [siteId],
      shiftPattern,
      workingDays,
      ageYears,
      serviceMonths,
      ...overrides,
    }),
  );
}

const BOTH_CARE_SITES = ['rowan-house', 'alder-lodge'];

export const CARE_ORG: OrgDefinition = {
  code: 'wharfedale',
  settings: {
    ...DEFAULT_ORG_SETTINGS,
    name: 'Wharfedale Care',
    features: createFeatures(true),
    leaveYearStart: '04-01',
    requiredDocumentKinds: ['right_to_work', 'dbs'],
  },
  sites: [
    {
      id: 'rowan-house',
      name: 'Rowan House',
      lat: 53.9052,
      lng: -1.6915,
      radiusM: 150,
      plateIds: ['04A224B1C35E80'],
    },
    {
      id: 'alder-lodge',
      name: 'Alder Lodge',
      lat: 53.9249,
      lng: -1.8226,
      radiusM: 120,
      plateIds: ['047F19D2A66C81'],
    },
  ],
  // prettier-ignore
  staff: [
    ...defineStaff('rowan-house', [
      ['Amara Okafor', 'day', [1, 2, 3, 4, 5], 31, 28, { loginDescription: 'Employee, day shifts' }],
      ['Tomasz Wiśniewski', 'night', [1, 2, 3, 4], 38, 41, { hasVariablePattern: true, loginDescription: 'Employee, night shifts' }],
      ['Helen Marsden', 'day', [1, 2, 3, 4, 5], 49, 96, { role: 'manager', isAdmin: true, siteIds: BOTH_CARE_SITES, loginDescription: 'Manager of both sites, and admin' }],
      ['Priya Nair', 'early', [1, 2, 3, 4, 5], 27, 19],
      ['Siân Pritchard', 'early', [3, 4, 5, 6, 7], 44, 63],
      ['Callum Reid', 'early', [1, 2, 6, 7], 23, 8],
      ['Grace Mensah', 'late', [1, 2, 3, 4, 5], 35, 52, { hasWeeklyHoursOptOut: true }],
      ['Yusuf Rahman', 'late', [3, 4, 5, 6, 7], 29, 14],
      ['Sarah Whitaker', 'late', [1, 2, 3], 56, 120],
      ['Joy Fernandes', 'night', [4, 5, 6, 7], 42, 33],
      ['Liam Doherty', 'night', [1, 5, 6, 7], 26, 11, { siteIds: BOTH_CARE_SITES }],
      ['Ellie Barraclough', 'day', [6, 7], 17, 4],
      ['Marta Kovács', 'day', [2, 3, 4, 5], 33, 22, { siteIds: BOTH_CARE_SITES }],
    ]),
    ...defineStaff('alder-lodge', [
      ['David Osei', 'day', [1, 2, 3, 4, 5], 41, 58, { role: 'manager', loginDescription: 'Manager of one site' }],
      ['Sarah Iqbal', 'early', [1, 2, 3, 4, 5], 30, 25],
      ['Ben Hartley', 'early', [3, 4, 5, 6, 7], 24, 6],
      ['Nkechi Adeyemi', 'early', [1, 2, 6, 7], 47, 77],
      ['Fiona Gallagher', 'late', [1, 2, 3, 4, 5], 52, 104],
      ['Arjun Thomas', 'late', [3, 4, 5, 6, 7], 28, 16, { hasWeeklyHoursOptOut: true }],
      ['Chloe Sutcliffe', 'late', [1, 2, 6, 7], 21, 3],
      ['Maria Santos', 'night', [1, 2, 3, 4], 39, 45],
      ['Owen Lloyd', 'night', [4, 5, 6, 7], 34, 30],
      ['Zainab Hussain', 'night', [1, 6, 7], 25, 9, { hasVariablePattern: true }],
      ['Patrick O’Neill', 'day', [1, 3, 5], 61, 132],
      ['Alexandra Featherstone-Holt', 'day', [2, 4, 6], 36, 13],
    ]),
  ],
};

export const SHOP_ORG: OrgDefinition = {
  code: 'tayside',
  settings: {
    ...DEFAULT_ORG_SETTINGS,
    name: 'Tayside Stores',
    region: 'scotland',
    entitlementIncludesBankHolidays: true,
  },
  sites: [
    {
      id: 'perth-road',
      name: 'Perth Road',
      lat: 56.4566,
      lng: -2.9897,
      radiusM: 150,
      plateIds: [],
    },
  ],
  // prettier-ignore
  staff: defineStaff('perth-road', [
    ['Eilidh Munro', 'day', [1, 2, 3, 4, 5], 22, 15, { loginDescription: 'Shop employee, optional features off' }],
    ['Fraser Baird', 'day', [1, 2, 3, 4, 5], 53, 140, { role: 'manager', isAdmin: true, loginDescription: 'Shop manager and admin' }],
    ['Imran Akhtar', 'early', [2, 3, 4, 5, 6], 34, 48],
    ['Morag Sinclair', 'early', [1, 6, 7], 59, 88],
    ['Ruaridh Kerr', 'late', [3, 4, 5, 6], 19, 5],
  ]),
};

export function getStaffEmail(name: string, orgCode: string): string {
  return `${normalizeSearchText(name).replace(' ', '.').replace("'", '')}@${orgCode}.example`;
}
