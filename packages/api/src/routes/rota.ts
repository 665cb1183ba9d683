import {
  counterSchema,
  cursorSchema,
  dateRangeSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  uuidSchema,
  type Page,
  type UserSummary,
} from '@shiftlark/domain/common';
import {
  shiftCheckSchema,
  shiftFieldsSchema,
  shiftFormSchema,
  siteWeekSchema,
  weekStartSchema,
  type CoverCandidate,
  type OpenShiftRow,
  type PublicationPreview,
  type PublicationResult,
  type RotaDayRow,
  type RotaRow,
  type RotaWeek,
  type Shift,
  type ShiftAssessment,
  type ShiftDetail,
  type SwapOption,
  type SwapRequest,
  type SwapRow,
  type WeekCopyResult,
} from '@shiftlark/domain/rota';
import { object, string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

const requiredIdSchema = idSchema.required();
const pageSchema = object({ cursor: cursorSchema });
const shiftIdSchema = object({ shiftId: requiredIdSchema });
const shiftVersionSchema = shiftIdSchema.shape({
  version: counterSchema.min(1).required(),
});
const swapIdSchema = object({ swapId: requiredIdSchema });

export const rotaRoutes = {
  listMyShifts: {
    method: 'GET',
    path: '/shifts',
    role: 'employee',
    input: dateRangeSchema,
    response: declareResponse<Shift[]>(),
  },
  getShift: {
    method: 'GET',
    path: '/shifts/:shiftId',
    role: 'employee',
    input: shiftIdSchema,
    response: declareResponse<ShiftDetail>(),
  },
  listSiteStaff: {
    method: 'GET',
    path: '/rotas/:siteId/staff',
    role: 'employee',
    input: object({ siteId: requiredIdSchema }),
    response: declareResponse<UserSummary[]>(),
  },

  listOpenShifts: {
    method: 'GET',
    path: '/open-shifts',
    role: 'employee',
    feature: 'openShifts',
    input: pageSchema,
    response: declareResponse<Page<OpenShiftRow>>(),
  },
  pickUpShift: {
    method: 'POST',
    path: '/open-shifts/:shiftId/pick-up',
    role: 'employee',
    feature: 'openShifts',
    hourlyRateLimit: 200,
    input: shiftVersionSchema,
    response: declareResponse<Shift>(),
  },

  listSwaps: {
    method: 'GET',
    path: '/swaps',
    role: 'employee',
    feature: 'swaps',
    input: pageSchema,
    response: declareResponse<Page<SwapRow>>(),
  },
  listSwapOptions: {
    method: 'GET',
    path: '/shifts/:shiftId/swap-options',
    role: 'employee',
    feature: 'swaps',
    input: shiftIdSchema.shape({ colleagueId: requiredIdSchema }),
    response: declareResponse<SwapOption[]>(),
  },
  offerSwap: {
    method: 'POST',
    path: '/swaps',
    role: 'employee',
    feature: 'swaps',
    hourlyRateLimit: 60,
    input: object({
      id: uuidSchema.required(),
      fromShiftId: requiredIdSchema,
      toShiftId: requiredIdSchema,
    }),
    response: declareResponse<SwapRequest>(),
  },
  answerSwap: {
    method: 'POST',
    path: '/swaps/:swapId/answer',
    role: 'employee',
    feature: 'swaps',
    hourlyRateLimit: 200,
    input: swapIdSchema.shape({
      status: string()
        .oneOf(['accepted', 'declined'] as const)
        .required(),
    }),
    response: declareResponse<SwapRequest>(),
  },
  withdrawSwap: {
    method: 'POST',
    path: '/swaps/:swapId/withdrawal',
    role: 'employee',
    feature: 'swaps',
    hourlyRateLimit: 200,
    input: swapIdSchema,
    response: declareResponse<SwapRequest>(),
  },
  listSwapApprovals: {
    method: 'GET',
    path: '/approvals/swaps',
    role: 'manager',
    feature: 'swaps',
    input: pageSchema,
    response: declareResponse<Page<SwapRow>>(),
  },
  decideSwap: {
    method: 'POST',
    path: '/swaps/:swapId/decision',
    role: 'manager',
    feature: 'swaps',
    hourlyRateLimit: 1000,
    input: swapIdSchema.shape({
      status: string()
        .oneOf(['approved', 'rejected'] as const)
        .required(),
      note: noteSchema,
    }),
    response: declareResponse<SwapRequest>(),
  },

  getRotaWeek: {
    method: 'GET',
    path: '/rotas/:siteId/weeks/:weekStart',
    role: 'manager',
    input: siteWeekSchema,
    response: declareResponse<RotaWeek>(),
  },
  listRotaRows: {
    method: 'GET',
    path: '/rotas/:siteId/weeks/:weekStart/rows',
    role: 'manager',
    input: siteWeekSchema.concat(pageSchema),
    response: declareResponse<Page<RotaRow>>(),
  },
  listRotaDayRows: {
    method: 'GET',
    path: '/rotas/:siteId/days/:date',
    role: 'manager',
    input: pageSchema.shape({
      siteId: requiredIdSchema,
      date: dateSchema.required(),
    }),
    response: declareResponse<Page<RotaDayRow>>(),
  },
  /** Stores nothing. `shiftId` is the shift that the checked values would replace. */
  checkShifts: {
    method: 'POST',
    path: '/rotas/:siteId/checks',
    role: 'manager',
    input: shiftCheckSchema.shape({
      siteId: requiredIdSchema,
      shiftId: idSchema,
    }),
    response: declareResponse<ShiftAssessment>(),
  },
  createShifts: {
    method: 'POST',
    path: '/rotas/:siteId/shifts',
    role: 'manager',
    input: shiftFormSchema.shape({
      id: uuidSchema.required(),
      siteId: requiredIdSchema,
    }),
    response: declareResponse<Shift[]>(),
  },
  updateShift: {
    method: 'PUT',
    path: '/shifts/:shiftId',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: shiftVersionSchema
      .concat(shiftFieldsSchema)
      .shape({ date: dateSchema.required() }),
    response: declareResponse<Shift>(),
  },
  assignShift: {
    method: 'PUT',
    path: '/shifts/:shiftId/user',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: shiftVersionSchema.concat(shiftFieldsSchema.pick(['userId'])),
    response: declareResponse<Shift>(),
  },
  deleteShift: {
    method: 'DELETE',
    path: '/shifts/:shiftId',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: shiftVersionSchema,
    response: declareResponse(),
  },
  listCoverCandidates: {
    method: 'GET',
    path: '/shifts/:shiftId/cover',
    role: 'manager',
    input: shiftIdSchema,
    response: declareResponse<CoverCandidate[]>(),
  },
  copyRotaWeek: {
    method: 'POST',
    path: '/rotas/:siteId/weeks/:weekStart/copy',
    role: 'manager',
    input: siteWeekSchema.shape({ sourceWeekStart: weekStartSchema }),
    response: declareResponse<WeekCopyResult>(),
  },
  previewPublication: {
    method: 'GET',
    path: '/rotas/:siteId/weeks/:weekStart/publication',
    role: 'manager',
    input: siteWeekSchema,
    response: declareResponse<PublicationPreview>(),
  },
  publishRotaWeek: {
    method: 'POST',
    path: '/rotas/:siteId/weeks/:weekStart/publication',
    role: 'manager',
    hourlyRateLimit: 200,
    input: siteWeekSchema.shape({ reviewedAt: instantSchema.required() }),
    response: declareResponse<PublicationResult>(),
  },
} satisfies RouteTable;
