import { summarizeDocuments } from '@shiftlark/domain/compliance';
import type { DocumentsSummary } from '@shiftlark/domain/documents';
import { listComplianceDocuments } from '../compliance/compliance-status';
import type { RequestContext } from '../context';

export async function getDocumentsSummary(
  context: RequestContext,
): Promise<DocumentsSummary> {
  return summarizeDocuments(
    await listComplianceDocuments(context, context.user.id),
    context.today,
  );
}
