import { DEFAULT_ORG_SETTINGS, DEFAULT_USER_PROFILE } from '../org';
import type { LocalDate } from '../time';
import type { LeaveAccount } from './balance';
import { calculateLeaveCharge, type LeaveDraft } from './request-rules';
import type {
  LeavePolicy,
  LeaveProfile,
  LeaveRequest,
  SicknessReport,
} from './types';

const record = {
  userId: 'user',
  userName: 'Asha Patel',
  siteIds: ['site'],
  createdAt: '2027-01-04T09:00:00.000Z',
};

export function createAccount({
  profile,
  policy,
  requests = [],
  today = '2027-01-11',
}: Partial<Pick<LeaveAccount, 'requests' | 'today'>> & {
  profile?: Partial<LeaveProfile>;
  policy?: Partial<LeavePolicy>;
} = {}): LeaveAccount {
  return {
    profile: {
      ...DEFAULT_USER_PROFILE,
      id: record.userId,
      name: record.userName,
      ...profile,
    },
    policy: { ...DEFAULT_ORG_SETTINGS, ...policy },
    requests,
    today,
  };
}

export function createDraft(
  startDate: LocalDate,
  endDate = startDate,
  fields: Partial<LeaveDraft> = {},
): LeaveDraft {
  return {
    type: 'holiday',
    startDate,
    endDate,
    halfStart: false,
    halfEnd: false,
    ...fields,
  };
}

/** Returns approved holiday that is charged to a Monday-to-Friday pattern. */
export function createRequest(
  startDate: LocalDate,
  endDate = startDate,
  fields: Partial<LeaveRequest> = {},
): LeaveRequest {
  const draft = createDraft(startDate, endDate, fields);
  return {
    ...record,
    ...draft,
    ...calculateLeaveCharge(draft, createAccount()),
    id: startDate,
    status: 'approved',
    restoredDates: [],
    note: '',
    events: [],
    ...fields,
  };
}

export function createSicknessReport(
  startDate: LocalDate,
  fields: Partial<SicknessReport> = {},
): SicknessReport {
  return {
    ...record,
    id: startDate,
    status: fields.endDate ? 'closed' : 'open',
    startDate,
    endDate: null,
    expectedReturn: null,
    reason: 'cold_flu',
    recorderName: null,
    fitNotes: [],
    ...fields,
  };
}
