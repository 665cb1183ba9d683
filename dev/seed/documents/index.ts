import { randomUUID } from 'node:crypto';
import type { User } from '@shiftlark/domain/org';
import {
  addDays,
  addMonths,
  formatMonth,
  type LocalDate,
} from '@shiftlark/domain/time';
import { recordCheck } from '@shiftlark/functions/compliance/checks';
import type { RequestContext } from '@shiftlark/functions/context';
import { documentsHandlers } from '@shiftlark/functions/documents/handlers';
import { getPolicyCopyId } from '@shiftlark/functions/documents/policy-copies';
import { storeUpload } from '@shiftlark/functions/files/store-upload';
import type { SeededOrg } from '../org';
import { createPayslipPdf } from './payslip';
import {
  createContract,
  createFirstAidCertificate,
  createTextPdf,
  DATA_PROTECTION_POLICY,
  FIRE_SAFETY_POLICY,
  type TextDocument,
} from './text-documents';

const { addDocument, issueDocument, issuePolicy, signDocument } =
  documentsHandlers;

/** Days until expiry by staff index; `null` leaves the check missing. */
const CHECK_EXCEPTIONS: Record<
  'right_to_work' | 'dbs',
  Record<number, number | null>
> = {
  right_to_work: { 3: 19, 18: 240 },
  dbs: { 0: 24, 8: -9, 19: null },
};

function createContextOn(
  { createRequestContext }: SeededOrg,
  user: User,
  date: LocalDate,
): RequestContext {
  return createRequestContext(user, `${date}T10:15:00.000Z`);
}

async function uploadPdf(context: RequestContext, pdf: Promise<Uint8Array>) {
  return {
    id: randomUUID(),
    uploadId: (await storeUpload(context, randomUUID(), await pdf)).id,
  };
}

function signOn(
  seededOrg: SeededOrg,
  user: User,
  documentId: string,
  date: LocalDate,
) {
  return signDocument(createContextOn(seededOrg, user, date), {
    documentId,
    signedName: user.name,
    strokePath: null,
  });
}

async function seedPolicy(
  seededOrg: SeededOrg,
  content: TextDocument,
  ageDays: number,
  unsignedIndexes: number[],
) {
  const { org, today } = seededOrg.context;
  const context = createContextOn(
    seededOrg,
    seededOrg.manager,
    addDays(today, -ageDays),
  );
  const upload = await uploadPdf(context, createTextPdf(org.name, content));
  const { id } = await issuePolicy(context, {
    ...upload,
    title: content.title,
    siteId: null,
    requiresSignature: true,
  });
  await Promise.all(
    seededOrg.staff
      .filter((_, index) => !unsignedIndexes.includes(index))
      .map(({ user }) =>
        signOn(
          seededOrg,
          user,
          getPolicyCopyId(id, user.id),
          addDays(context.today, 1),
        ),
      ),
  );
}

async function seedChecks(
  seededOrg: SeededOrg,
  user: User,
  staffIndex: number,
) {
  const { org, today } = seededOrg.context;
  const checker =
    seededOrg.staff.find(
      (member) => member.user.role === 'manager' && member.user !== user,
    )?.user ?? user;
  const context = createContextOn(
    seededOrg,
    checker,
    user.employmentStartDate ?? today,
  );
  for (const kind of org.requiredDocumentKinds.filter(
    (candidate) => candidate !== 'contract',
  )) {
    const {
      [staffIndex]: remainingDays = kind === 'dbs'
        ? 120 + 31 * staffIndex
        : undefined,
    } = CHECK_EXCEPTIONS[kind];
    if (remainingDays === null) continue;
    const expiresAt =
      remainingDays === undefined ? null : addDays(today, remainingDays);
    await recordCheck(context, {
      id: randomUUID(),
      userId: user.id,
      kind,
      expiresAt,
      uploadId: null,
    });
  }
}

async function seedPayslips(
  seededOrg: SeededOrg,
  user: User,
  monthCount: number,
) {
  const { org, today } = seededOrg.context;
  const payDates = Array.from({ length: monthCount + 1 }, (_, index) =>
    addMonths(`${today.slice(0, 8)}28`, -index),
  );
  for (const issuedAt of payDates.filter((date) => date < today)) {
    const context = createContextOn(seededOrg, seededOrg.manager, issuedAt);
    const upload = await uploadPdf(
      context,
      createPayslipPdf(org.name, user, issuedAt),
    );
    await issueDocument(context, {
      ...upload,
      userId: user.id,
      kind: 'payslip',
      title: formatMonth(issuedAt),
      issuedAt,
    });
  }
}

async function seedContract(
  seededOrg: SeededOrg,
  user: User,
  isSigned: boolean,
) {
  const { org, today } = seededOrg.context;
  const issuedAt = addDays(today, isSigned ? -200 : -1);
  const context = createContextOn(seededOrg, seededOrg.manager, issuedAt);
  const content = createContract(org.name, user);
  const upload = await uploadPdf(context, createTextPdf(org.name, content));
  await issueDocument(context, {
    ...upload,
    userId: user.id,
    kind: 'contract',
    title: content.title,
    issuedAt,
  });
  if (isSigned) await signOn(seededOrg, user, upload.id, addDays(issuedAt, 2));
}

async function seedUncheckedUpload(seededOrg: SeededOrg, user: User) {
  const context = createContextOn(
    seededOrg,
    user,
    addDays(seededOrg.context.today, -2),
  );
  const content = createFirstAidCertificate(user);
  const upload = await uploadPdf(
    context,
    createTextPdf('Northern Safety Training', content),
  );
  await addDocument(context, {
    ...upload,
    kind: 'other',
    title: content.title,
    expiresAt: addMonths(context.today, 36),
  });
}

export async function seedDocuments(seededOrg: SeededOrg): Promise<void> {
  await seedPolicy(seededOrg, FIRE_SAFETY_POLICY, 60, []);
  await seedPolicy(seededOrg, DATA_PROTECTION_POLICY, 6, [1, 8, 15]);
  await Promise.all(
    seededOrg.staff.map(async ({ user, isTestLogin }, index) => {
      const isMainLogin = index === 0;
      await seedChecks(seededOrg, user, index);
      if (isTestLogin)
        await Promise.all([
          seedPayslips(seededOrg, user, isMainLogin ? 12 : 3),
          seedContract(seededOrg, user, !isMainLogin),
        ]);
      if (isMainLogin) await seedUncheckedUpload(seededOrg, user);
    }),
  );
}
