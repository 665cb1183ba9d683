import { randomUUID } from 'node:crypto';
import { buildRequest, routes } from '@shiftlark/api';
import { createPdf } from '../../../support/documents';
import { createReadInputs } from './read-inputs';
import { createWriteInputs } from './write-inputs';

const pdfBytes = await createPdf();

/**
 * Returns one valid request per route, in an order in which all succeed.
 * `idNames` maps each id in the inputs to its key in `recordSet.ids`.
 */
export function listValidRequests(recordSet) {
  const idNames = new Map(
    Object.entries(recordSet.ids).map(([name, id]) => [id, name]),
  );
  function createId(name) {
    const id = randomUUID();
    idNames.set(id, name);
    return id;
  }
  return Object.entries({
    ...createReadInputs(recordSet),
    ...createWriteInputs(recordSet, createId),
  }).map(([routeName, input]) => ({
    routeName,
    route: routes[routeName],
    caller: recordSet[routes[routeName].role],
    label: 'valid',
    input,
    idNames,
  }));
}

/** An array becomes a repeated parameter. */
function formatQueryString(parameters = {}) {
  return new URLSearchParams(
    Object.entries(parameters).flatMap(([name, value]) =>
      [value ?? []].flat().map((item) => [name, item]),
    ),
  ).toString();
}

/** Sends `input` without the client's error mapping. `rawBody` and `contentType` replace the encoded body. */
export async function sendRequest(
  server,
  { routeName, route, caller, label, input, rawBody, contentType },
) {
  const { method, url, params, data, headers } = buildRequest(
    route,
    caller.orgId,
    input,
    { bytes: pdfBytes },
  );
  const response = await fetch(
    `${server.functionsUrl}${url}?${formatQueryString(params)}`,
    {
      method,
      headers: {
        Authorization: `Bearer ${caller.idToken}`,
        'Content-Type':
          contentType ?? headers?.['Content-Type'] ?? 'application/json',
      },
      body: rawBody ?? (route.hasBinaryBody ? data : JSON.stringify(data)),
    },
  );
  const text = await response.text();
  return {
    status: response.status,
    text,
    body: JSON.parse(text),
    summary: `${routeName} (${label}): ${response.status} ${text.slice(0, 160)}`,
  };
}

/** Returns the stored documents of `orgs`, the stored file paths and the number of emails sent. */
export async function readState(server, ...orgs) {
  return {
    documents: await Promise.all(orgs.map((org) => org.readAllData())),
    filePaths: [...server.fileStore.files.keys()],
    emailCount: server.mailer.sentMessages.length,
  };
}
