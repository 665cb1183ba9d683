import { createHash } from 'node:crypto';
import { getDocumentsSummary } from '@shiftlark/functions/documents/home-summary';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createPdf,
  issueTestDocument,
  signTestDocument,
} from '../../support/documents';
import { extractVisibleText } from './extract-visible-text';

async function createFixture(fields = {}) {
  const org = await server.createOrg();
  const [admin, employee] = [
    await org.createAdmin(),
    await org.createEmployee({ name: 'Siân Llŷr Glyndŵr' }),
  ];
  const bytes = await createPdf();
  const { id: documentId } = await issueTestDocument(admin, employee, {
    bytes,
    ...fields,
  });
  return {
    org,
    admin,
    employee,
    documentId,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

test('signing stores the server time, the name, the strokes and the SHA-256', async () => {
  const { org, employee, documentId, sha256 } = await createFixture();
  const listUnsigned = async () =>
    (await getDocumentsSummary(org.createContext(employee))).unsigned;
  const signature = { signedName: 'Siân Glyndŵr', strokePath: 'M10 10L200 90' };
  expect(await listUnsigned()).toEqual([
    { id: documentId, title: 'Employment contract' },
  ]);

  server.advanceMinutes(10);
  const signedAt = server.getCurrentTime();
  expect(await signTestDocument(employee, documentId, signature)).toMatchObject(
    { signedAt, signedName: 'Siân Glyndŵr' },
  );
  expect((await org.db.signatures.doc(documentId).get()).data()).toMatchObject({
    ...signature,
    signedAt,
    fileSha256: sha256,
  });
  expect(await listUnsigned()).toEqual([]);
});

test('a signed document is read-only, and a repeated request changes nothing', async () => {
  const { org, employee, documentId } = await createFixture();
  const document = await signTestDocument(employee, documentId);
  const dataBefore = await org.readAllData();
  server.advanceMinutes(1);

  expect(await signTestDocument(employee, documentId)).toEqual(document);
  await expectApiError(
    signTestDocument(employee, documentId, { signedName: 'Another Name' }),
    'document_signed',
  );
  expect(await org.readAllData()).toEqual(dataBefore);
});

test('a document that needs no signature has neither signing nor a certificate', async () => {
  const { employee, documentId } = await createFixture({
    requiresSignature: false,
  });
  await expectApiError(
    signTestDocument(employee, documentId),
    'signature_not_required',
  );
  await expectApiError(
    employee.api.getSigningCertificateUrl({ documentId }),
    'document_unsigned',
  );
});

test('the certificate has the local time, the SHA-256 and every character of the names', async () => {
  const { admin, employee, documentId, sha256 } = await createFixture({
    title: 'Umowa: Łukasz Żółć 王',
  });
  server.setCurrentTime('2027-06-07T23:30:05.000Z');
  await signTestDocument(employee, documentId, { signedName: 'محمد عمر' });

  const { fileUrl } = await admin.api.getSigningCertificateUrl({ documentId });
  const text = await extractVisibleText(
    server.fileStore.resolveReadUrl(fileUrl).bytes,
  );
  expect(text).toContain(
    '8 Jun 2027 at 00:30, Europe/London (2027-06-07 23:30:05 UTC)',
  );
  expect(text).toContain(sha256);
  expect(text).toContain('Siân Llŷr Glyndŵr');
  expect(text).toContain('Umowa: Łukasz Żółć [U+738B]');
  expect(text).toContain([...'محمد عمر'].reverse().join(''));
});
