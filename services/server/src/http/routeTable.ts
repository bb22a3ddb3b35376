import type { Duplex } from 'node:stream';
import type {
  BodyOutput,
  Device,
  Endpoint,
  PathParams,
  Permission,
  QueryOutput,
  ResponseBody,
} from '@tiltwatch/contracts';
import type { Request, RequestHandler, Response } from 'express';
import type { WebSocket } from 'ws';

export interface Session {
  id: string;
  userId: string;
  username: string;
  permissions: Permission[];
}

export type SessionKey = Pick<Session, 'id' | 'userId'>;

/** What the guards established before the handler runs. */
export interface AuthorizedCall<E extends Endpoint> {
  session: E['access'] extends 'view' | 'manage' ? Session : null;
  device: E['path'] extends `${string}:deviceId${string}` ? Device : null;
  params: PathParams<E>;
}

export interface HttpCall<E extends Endpoint> extends AuthorizedCall<E> {
  query: QueryOutput<E>;
  body: BodyOutput<E>;
  request: Request;
  response: Response;
}

/** Returns the JSON reply. The handler of an endpoint with a `mediaType` writes `response` itself. */
type HttpHandler<E extends Endpoint> = (
  call: HttpCall<E>,
) => Promise<ResponseBody<E>> | ResponseBody<E>;

/** `transport` is the TCP stream under `socket`. */
type SocketListener = (socket: WebSocket, transport: Duplex) => void;

/** Throws to refuse the upgrade, or returns the function that receives the socket. */
type SocketHandler<E extends Endpoint> = (call: AuthorizedCall<E>) => SocketListener;

export interface HttpRoute {
  endpoint: Endpoint;
  /** Runs after the guards and before the handler. */
  middleware: RequestHandler[];
  handleCall(call: Record<keyof HttpCall<Endpoint>, unknown>): unknown;
}

export interface SocketRoute {
  endpoint: Endpoint;
  handleCall(call: Record<keyof AuthorizedCall<Endpoint>, unknown>): SocketListener;
}

/** The only way to add a route, so that no route can bypass the guards that its endpoint declares. */
export function createRouteTable() {
  const httpRoutes: HttpRoute[] = [];
  const socketRoutes: SocketRoute[] = [];

  return {
    httpRoutes,
    socketRoutes,
    addRoute<E extends Endpoint>(
      endpoint: E,
      handleCall: HttpHandler<E>,
      middleware: RequestHandler[] = [],
    ): void {
      httpRoutes.push({ endpoint, middleware, handleCall });
    },
    addSocketRoute<E extends Endpoint>(endpoint: E, handleCall: SocketHandler<E>): void {
      socketRoutes.push({ endpoint, handleCall });
    },
  };
}

export type RouteTable = ReturnType<typeof createRouteTable>;
