import { REPORT_KIND_FEATURES } from '@shiftlark/domain/reports';
import { assertFeatureEnabled } from '../http/authorize';
import type { HandlerTable } from '../http/handler';
import { loadEntriesTable } from './entries-table';
import { getHoursReport } from './hours-report';
import { loadPayroll } from './load-payroll';
import { loadReportLogTable } from './report-log-table';
import { loadRangePage, resolveTeamScope } from './scope';

export const analyticsHandlers = {
  getHoursReport,
  getTeamPayroll: async (context, filter) =>
    loadRangePage(
      context,
      await resolveTeamScope(context, filter),
      loadPayroll,
    ),
  getOrgPayroll: (context, range) =>
    loadRangePage(context, { range, siteIds: null }, loadPayroll),
  exportEntries: async (context, filter) =>
    loadRangePage(
      context,
      await resolveTeamScope(context, filter),
      loadEntriesTable,
    ),
  async exportReportLog(context, { kind, ...filter }) {
    assertFeatureEnabled(context.org, REPORT_KIND_FEATURES[kind]);
    return loadRangePage(
      context,
      await resolveTeamScope(context, filter),
      (_, scope) => loadReportLogTable(context, scope, kind),
    );
  },
} satisfies HandlerTable;
