import type * as z from 'zod';
import type { Capability } from './capabilities';

/** One HTTP call. The server's guards, the app's client and the API reference all derive from it. */
export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path. A `:deviceId` parameter puts the call behind the device access check. */
  readonly path: string;
  readonly summary: string;
  /** `view` and `manage` need the bearer token. `grant` needs the path's `:grant` parameter. */
  readonly access: 'public' | 'view' | 'manage' | 'grant';
  /** The device must have at least one of these. */
  readonly capabilities?: readonly Capability[];
  readonly requiresOnline?: boolean;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** The JSON reply. Without it or `mediaType`, the reply is a 204. */
  readonly response?: z.ZodType;
  /** The content type of a reply that is not JSON, or `websocket` for an upgrade. */
  readonly mediaType?: string;
}

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

type ParameterName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<E extends Endpoint> = Record<ParameterName<E['path']>, string>;
export type QueryInput<E extends Endpoint> = E['query'] extends z.ZodType
  ? z.input<E['query']>
  : undefined;
export type QueryOutput<E extends Endpoint> = E['query'] extends z.ZodType
  ? z.output<E['query']>
  : undefined;
export type BodyInput<E extends Endpoint> = E['body'] extends z.ZodType
  ? z.input<E['body']>
  : undefined;
export type BodyOutput<E extends Endpoint> = E['body'] extends z.ZodType
  ? z.output<E['body']>
  : undefined;
export type ResponseBody<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;

export function buildPath<E extends Endpoint>(endpoint: E, params: PathParams<E>): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: keyof PathParams<E>) =>
    encodeURIComponent(params[name]),
  );
}
