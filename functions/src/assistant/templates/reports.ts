import { formatCount } from '@shiftlark/domain/common';
import {
  listEnabledReportKinds,
  REPORT_KIND_LABELS,
} from '@shiftlark/domain/reports';
import { getMonthRange } from '@shiftlark/domain/time';
import { listSiteReports } from '../../reports/report-queries';
import { filterByUser, joinPhrases, type Template } from './template';

export const answerReportCounts: Template = async (context, scope) => {
  const range = scope.range ?? getMonthRange(context.today);
  const groups = await Promise.all(
    listEnabledReportKinds(context.org.features).map(async (kind) => ({
      label: REPORT_KIND_LABELS[kind],
      reports: filterByUser(
        scope,
        await listSiteReports(context, scope.siteIds, range, kind),
      ),
    })),
  );
  if (groups.length === 0)
    return {
      answer:
        'Your employer hasn’t switched on incident or refused-sale reports.',
      period: range,
      rows: [],
      source: null,
    };
  return {
    answer: `${joinPhrases(groups.map(({ label, reports }) => formatCount(reports.length, label.toLowerCase())))}.`,
    period: range,
    rows: groups
      .filter(({ reports }) => reports.length > 0)
      .map(({ label, reports }) => {
        const unreviewedCount = reports.filter(
          ({ status }) => status === 'submitted',
        ).length;
        return {
          title: `${label}s`,
          detail:
            unreviewedCount > 0
              ? `${unreviewedCount} to review`
              : 'All reviewed',
          value: String(reports.length),
        };
      }),
    source: {
      label: 'Reports',
      link: { screen: 'Reports', params: { tab: 'team' } },
    },
  };
};
