import {
  formatCount,
  indexById,
  sortBy,
  type UserSummary,
} from '@shiftlark/domain/common';
import {
  describeFinding,
  listDocumentFindings,
  type ComplianceDocument,
  type ComplianceFinding,
} from '@shiftlark/domain/compliance';
import {
  EXPIRY_NOTICE_DAY_COUNT,
  selectCurrentDocuments,
} from '@shiftlark/domain/documents';
import { isDateInRange } from '@shiftlark/domain/time';
import { getStatusDocuments } from '../../compliance/compliance-status';
import type { RequestContext } from '../../context';
import { listRecordsByIds } from '../../db/read';
import {
  CURRENT_PERIOD,
  formatUserCount,
  joinPhrases,
  listScopeUsers,
  type QuestionScope,
  type Template,
  type TemplateResult,
} from './template';

interface UserFinding {
  user: UserSummary;
  finding: ComplianceFinding;
}

function listScreenFindings(
  { org, today }: RequestContext,
  documents: ComplianceDocument[],
  types: ComplianceFinding['type'][],
) {
  return listDocumentFindings({
    documents,
    requiredKinds: org.requiredDocumentKinds,
    today,
  }).filter(({ type }) => types.includes(type));
}

async function listUserFindings(
  context: RequestContext,
  scope: QuestionScope,
  listFindings: (documents: ComplianceDocument[]) => ComplianceFinding[],
): Promise<UserFinding[]> {
  const users = await listScopeUsers(context, scope);
  const statusesById = indexById(
    await listRecordsByIds(
      context.db.complianceStatuses,
      users.map(({ id }) => id),
    ),
  );
  return users.flatMap((user) =>
    listFindings(getStatusDocuments(statusesById.get(user.id))).map(
      (finding) => ({ user, finding }),
    ),
  );
}

function presentFindings(
  scope: QuestionScope,
  findings: UserFinding[],
): Pick<TemplateResult, 'rows' | 'source'> {
  const createUserLink = (userId: string) =>
    ({ screen: 'UserCompliance', params: { userId } }) as const;
  return {
    rows: findings.map(({ user, finding }) => ({
      title: user.name,
      detail: describeFinding(finding),
      link: createUserLink(user.id),
    })),
    source: {
      label: 'Compliance',
      link: scope.user
        ? createUserLink(scope.user.id)
        : { screen: 'Compliance' },
    },
  };
}

/** With dates or a user, it also lists the documents that expire after the notice period. */
export const answerExpiringDocuments: Template = async (context, scope) => {
  const { user, range } = scope;
  const findings = await listUserFindings(context, scope, (documents) => {
    if (!user && !range)
      return listScreenFindings(context, documents, [
        'expired',
        'expiring',
        'missing',
      ]);
    const expiries = selectCurrentDocuments(documents).flatMap(
      ({ id, kind, title, expiresAt }): ComplianceFinding | [] =>
        expiresAt && (!range || isDateInRange(expiresAt, range))
          ? {
              documentId: id,
              kind,
              title,
              expiresAt,
              type: expiresAt < context.today ? 'expired' : 'expiring',
            }
          : [],
    );
    return range
      ? expiries
      : [...expiries, ...listScreenFindings(context, documents, ['missing'])];
  });
  const summary = joinPhrases(
    Object.entries({
      expired: 'expired',
      expiring: 'due to expire',
      missing: 'missing',
    }).map(([type, status]) => {
      const count = findings.filter(
        ({ finding }) => finding.type === type,
      ).length;
      return count > 0 && `${formatCount(count, 'document')} ${status}`;
    }),
  );
  return {
    answer: `${summary || 'No documents expiring'}.`,
    period:
      range ??
      (user ? 'Any date' : `Now and the next ${EXPIRY_NOTICE_DAY_COUNT} days`),
    ...presentFindings(
      scope,
      sortBy(findings, ({ finding }) =>
        'expiresAt' in finding ? Date.parse(finding.expiresAt) : Infinity,
      ),
    ),
  };
};

export const answerUnsignedDocuments: Template = async (context, scope) => {
  const findings = await listUserFindings(context, scope, (documents) =>
    listScreenFindings(context, documents, ['unsigned']),
  );
  const signers =
    scope.user?.name ??
    formatUserCount(findings.map(({ user }) => ({ userId: user.id })));
  return {
    answer:
      findings.length > 0
        ? `${formatCount(findings.length, 'signature')} still needed from ${signers}.`
        : 'Nothing is waiting to be signed.',
    period: CURRENT_PERIOD,
    ...presentFindings(scope, findings),
  };
};
