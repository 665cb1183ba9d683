import { authErrorTexts } from './auth';
import { clockErrorTexts } from './clock';
import { commonErrorTexts } from './common';
import { documentsErrorTexts } from './documents';
import { leaveErrorTexts } from './leave';
import { messagesErrorTexts } from './messages';
import { orgErrorTexts } from './org';
import { reportsErrorTexts } from './reports';
import { rotaErrorTexts } from './rota';
import { timesheetErrorTexts } from './timesheet';

export const errorTexts = {
  ...authErrorTexts,
  ...clockErrorTexts,
  ...commonErrorTexts,
  ...documentsErrorTexts,
  ...leaveErrorTexts,
  ...messagesErrorTexts,
  ...orgErrorTexts,
  ...reportsErrorTexts,
  ...rotaErrorTexts,
  ...timesheetErrorTexts,
};
