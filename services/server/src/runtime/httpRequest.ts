// Node's own client, because undici and `fetch` cost 35 MB and cannot limit idle connections.
import http, { type ClientRequest, type IncomingHttpHeaders } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';

export interface HttpResponse<Body> {
  statusCode: number;
  headers: IncomingHttpHeaders;
  body: Body;
}

export function getTransport({ protocol }: URL) {
  return protocol === 'https:' ? https : http;
}

/** Ends `request` with `body`, and resolves when the response's headers arrive. */
export function sendHttpRequest(
  request: ClientRequest,
  body?: string,
): Promise<HttpResponse<Readable>> {
  return new Promise((resolve, reject) => {
    request.on('error', reject);
    request.on('response', (response) => {
      const { statusCode = 0, headers } = response;
      resolve({ statusCode, headers, body: response });
    });
    // With a string body, Node would encode the headers as UTF-8 instead of Latin-1.
    request.end(body && Buffer.from(body));
  });
}
