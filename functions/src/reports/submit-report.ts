import { ApiError } from '@shiftlark/api';
import {
  describeRefusal,
  isFutureOccurrence,
  type Report,
} from '@shiftlark/domain/reports';
import {
  diffMinutes,
  MAX_CLOCK_SKEW_MIN,
  type Instant,
} from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { getRecord } from '../db/read';
import { attachUploads } from '../files/attachments';
import type { Handler } from '../http/handler';
import { notifyUsers } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { listSiteManagers } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged, findCreatedRecord } from '../retries';

type Submission = Pick<Report, 'id' | 'siteId' | 'kind' | 'description'> &
  Partial<
    Pick<
      Report,
      | 'location'
      | 'peopleInvolved'
      | 'productCategory'
      | 'refusalReason'
      | 'customerDescription'
    >
  > & {
    occurredAt?: Instant | undefined;
    uploadIds?: string[] | undefined;
  };

const SUBMISSION_TEXTS = {
  incident: { title: 'Incident reported', action: 'reported an incident' },
  refused_sale: { title: 'Sale refused', action: 'recorded a refused sale' },
};

function assertSubmissionUnchanged(
  report: Report,
  { occurredAt = report.occurredAt, uploadIds = [], ...fields }: Submission,
): void {
  // The first request may have used the server's time and the retry the device's.
  const isSameTime =
    Math.abs(diffMinutes(report.occurredAt, occurredAt)) <= MAX_CLOCK_SKEW_MIN;
  assertRetryUnchanged(
    { ...report, uploadIds: report.photos.map(({ id }) => id) },
    { ...fields, uploadIds, ...(!isSameTime && { occurredAt }) },
  );
}

async function submitReport(
  context: RequestContext,
  submission: Submission,
): Promise<Report> {
  const { occurredAt = context.now, uploadIds = [], ...fields } = submission;
  const { db, user, now } = context;
  if (isFutureOccurrence(occurredAt, now)) {
    throw new ApiError(
      'report_in_future',
      `occurredAt ${occurredAt} is after the server time ${now}`,
    );
  }
  const site = await getRecord(db.sites.doc(fields.siteId), ({ id }) =>
    user.siteIds.includes(id),
  );
  const managers = await listSiteManagers(context, [site.id]);
  const reference = db.reports.doc(fields.id);

  return db.runTransaction(async (transaction) => {
    const existingReport = await findCreatedRecord(
      reference,
      user.id,
      transaction,
    );
    if (existingReport) {
      assertSubmissionUnchanged(existingReport, submission);
      return existingReport;
    }
    const report: Report = {
      location: site.name,
      peopleInvolved: null,
      productCategory: null,
      refusalReason: null,
      customerDescription: null,
      ...fields,
      userId: user.id,
      userName: user.name,
      siteName: site.name,
      occurredAt,
      photos: await attachUploads(context, transaction, uploadIds, 'photo'),
      status: 'submitted',
      reviews: [],
      createdAt: now,
    };
    const { title, action } = SUBMISSION_TEXTS[report.kind];
    const summary = `${user.name} ${action} at ${site.name}`;
    transaction.create(reference, report);
    writeAuditRecord(context, transaction, {
      action: 'report_submitted',
      recordId: report.id,
      summary,
      userIds: [],
    });
    notifyUsers(
      context,
      transaction,
      managers.map(({ id }) => id),
      {
        category: 'reports',
        title,
        body: summary,
        link: { screen: 'Report', params: { reportId: report.id } },
        areas: ['reports'],
      },
    );
    publishChange(context, transaction, ['reports'], { userIds: [user.id] });
    return report;
  });
}

export const submitIncident: Handler<'submitIncident'> = (context, input) =>
  submitReport(context, {
    ...input,
    kind: 'incident',
    peopleInvolved: input.peopleInvolved || null,
  });

export const submitRefusedSale: Handler<'submitRefusedSale'> = (
  context,
  input,
) =>
  submitReport(context, {
    ...input,
    kind: 'refused_sale',
    description: describeRefusal(input.productCategory, input.refusalReason),
    customerDescription: input.customerDescription || null,
  });
