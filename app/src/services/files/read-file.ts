import { ApiError } from '@shiftlark/api';
import { applyTimeout } from '../common/timeout';

/** Allows 10 MB at 0.5 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 180_000;

/** A multiple of 3, so that the encoded chunks have no padding between them. */
const BASE64_CHUNK_BYTE_COUNT = 3 * 4096;

export async function readLocalFile(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

function encodeBase64(bytes: Uint8Array): string {
  const chunks = [];
  for (
    let offset = 0;
    offset < bytes.length;
    offset += BASE64_CHUNK_BYTE_COUNT
  ) {
    const chunk = bytes.subarray(offset, offset + BASE64_CHUNK_BYTE_COUNT);
    chunks.push(
      btoa(Reflect.apply(String.fromCharCode, null, chunk) as string),
    );
  }
  return chunks.join('');
}

function throwNetworkError(): never {
  throw new ApiError('network_unreachable', 'The request for fileUrl failed');
}

async function fetchBytes(fileUrl: string): Promise<ArrayBuffer> {
  const response = await fetch(fileUrl).catch(throwNetworkError);
  if (!response.ok)
    throw new ApiError(
      'storage_unavailable',
      `The request for fileUrl returned status ${response.status}`,
    );
  return response.arrayBuffer().catch(throwNetworkError);
}

/** Returns the content as Base64, which the WebView bridge, data URIs and the file system all accept. */
export async function downloadFile(fileUrl: string): Promise<string> {
  return encodeBase64(
    new Uint8Array(
      await applyTimeout(fetchBytes(fileUrl), TRANSFER_TIMEOUT_MS),
    ),
  );
}
