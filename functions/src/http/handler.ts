import type { RouteInput, RouteName, RouteResponse } from '@shiftlark/api';
import type { RequestContext } from '../context';

/** `bytes` is the body of a route with `hasBinaryBody`. */
export type Handler<Name extends RouteName> = (
  context: RequestContext,
  input: RouteInput<Name>,
  bytes?: Buffer,
) => Promise<RouteResponse<Name>>;

export type HandlerTable = { [Name in RouteName]?: Handler<Name> };
