import {
  buildPath,
  errorBodySchema,
  type BodyInput,
  type Endpoint,
  type PathParams,
  type QueryInput,
  type ResponseBody,
} from '@tiltwatch/contracts';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { RequestError, type RequestErrorCode } from './requestError';
import { classifyTransportError } from './transportError';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The fields that `E` requires. */
export type RequestInput<E extends Endpoint> = (keyof PathParams<E> extends never
  ? unknown
  : { params: PathParams<E> }) &
  (QueryInput<E> extends undefined ? unknown : { query: QueryInput<E> }) &
  (BodyInput<E> extends undefined ? unknown : { body: BodyInput<E> }) &
  RequestOptions;

export interface RequestOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface RequestTarget {
  serverUrl: string;
  vmsToken?: string;
}

const httpClient = axios.create({
  validateStatus: null,
  // The API has no cookies, and reading one would delay every request past the next render.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

function classifyErrorReply({ status, data }: AxiosResponse<unknown>): RequestErrorCode {
  const errorBody = errorBodySchema.safeParse(data);
  if (errorBody.success) return errorBody.data.code;
  // Any other body comes from a reverse proxy or another service.
  if (status === 403) return 'not_permitted';
  return status >= 500 ? 'service_unavailable' : 'not_tiltwatch';
}

/** Makes one HTTP call and checks its reply against the contract. It fails only with a `RequestError`. */
export async function sendRequest<E extends Endpoint>(
  { serverUrl, vmsToken }: RequestTarget,
  endpoint: E,
  input: RequestInput<E>,
): Promise<ResponseBody<E>> {
  const response = await httpClient
    .request<unknown>({
      method: endpoint.method,
      url: serverUrl + buildPath<Endpoint>(endpoint, input.params ?? {}),
      params: input.query,
      data: input.body,
      headers: vmsToken ? { Authorization: `Bearer ${vmsToken}` } : {},
      signal: input.signal,
      timeout: input.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    })
    .catch((error: AxiosError) => {
      throw new RequestError(classifyTransportError(error));
    });

  if (response.status >= 300) throw new RequestError(classifyErrorReply(response), response.status);
  const parsedBody = endpoint.response?.safeParse(response.data);
  const matchesContract = parsedBody ? parsedBody.success : response.status === 204;
  if (!matchesContract) throw new RequestError('not_tiltwatch', response.status);
  return parsedBody?.data as ResponseBody<E>;
}
