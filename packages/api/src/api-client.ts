import type { AxiosRequestConfig } from 'axios';
import { createHttpClient, type HttpClientOptions } from './http-client';
import { hasJsonBody, type RouteDefinition } from './route';
import {
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from './routes';

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> {
  /** The body of a route with `hasBinaryBody`. */
  bytes?: ArrayBuffer | Blob;
}

export type ApiClient = {
  [Name in RouteName]: (
    ...parameters: object extends RouteInput<Name>
      ? [input?: RouteInput<Name>, options?: CallOptions]
      : [input: RouteInput<Name>, options?: CallOptions]
  ) => Promise<RouteResponse<Name>>;
};

export function buildRequest(
  route: RouteDefinition,
  orgId: string,
  input: object = {},
  { bytes, ...options }: CallOptions = {},
): AxiosRequestConfig {
  const fields: Record<string, unknown> = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const segment = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return segment;
  });
  return {
    ...options,
    method: route.method,
    url: `/api/v1/orgs/${encodeURIComponent(orgId)}${path}`,
    ...(hasJsonBody(route) ? { data: fields } : { params: fields }),
    ...(route.hasBinaryBody && {
      data: bytes,
      headers: { 'Content-Type': 'application/octet-stream' },
    }),
  };
}

/** Returns one method per declared route, bound to `orgId` and to one user's token. */
export function createApiClient({
  orgId,
  ...httpOptions
}: HttpClientOptions & { orgId: string }): ApiClient {
  const sendRequest = createHttpClient(httpOptions);
  return Object.fromEntries(
    Object.entries<RouteDefinition>(routes).map(([name, route]) => [
      name,
      (input?: object, options?: CallOptions) =>
        sendRequest(buildRequest(route, orgId, input, options)),
    ]),
  ) as ApiClient;
}
