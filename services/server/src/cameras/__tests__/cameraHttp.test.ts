import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createCameraHttpClient } from '../cameraHttp';
import { toCameraError } from '../networkError';
import { listenOnLoopback } from './loopbackServer';

const REQUEST = {
  method: 'GET',
  path: '/?token=t0ps3cret',
  timeoutMs: 1000,
  maxBytes: 100,
} as const;

async function startClient(listener: RequestListener) {
  const server = createServer(listener);
  const { host } = await listenOnLoopback(server);
  const clock = createManualClock();
  const client = createCameraHttpClient(`http://${host}`, clock, { username: 'u', password: 'p' });
  onTestFinished(client.close);
  return { server, client, clock, host };
}

describe('sendRequest', () => {
  test('caches an authentication challenge', async () => {
    const authorizations: unknown[] = [];
    const { client } = await startClient(({ headers }, response) => {
      authorizations.push(headers.authorization);
      response.writeHead(headers.authorization ? 200 : 401, { 'WWW-Authenticate': 'Basic' }).end();
    });
    await client.sendRequest(REQUEST);
    await client.sendRequest(REQUEST);

    expect(authorizations).toEqual([undefined, 'Basic dTpw', 'Basic dTpw']);
  });

  test('applies one deadline to a body that keeps arriving', async () => {
    const { server, client, clock } = await startClient(() => undefined);
    const result = client.sendRequest(REQUEST).catch((error) => error);
    const [, response] = await once(server, 'request');
    for (let index = 0; index < 4; index++) {
      response.write('x');
      await clock.advance(REQUEST.timeoutMs / 4);
    }

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  test('rejects a body over maxBytes', async () => {
    const { client } = await startClient((_request, response) => response.write('x'.repeat(101)));

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ kind: 'bad_reply' });
  });

  test('rejects a reply in another protocol', async () => {
    const { client } = await startClient(({ socket }) => socket.write('SSH-2.0-dropbear\r\n'));

    await expect(client.sendRequest(REQUEST)).rejects.toThrow('not valid HTTP');
  });

  test('names a refused connection without the query string', async () => {
    const { server, client, host } = await startClient(() => undefined);
    await once(server.close(), 'close');

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      kind: 'unreachable',
      message: `Cannot reach the camera at ${host}: the connection was refused.`,
    });
  });

  test('rejects a pending request when the client closes', async () => {
    const { server, client } = await startClient(() => undefined);
    const result = client.sendRequest(REQUEST).catch((error) => error);
    await once(server, 'request');
    client.close();

    expect(await result).toMatchObject({ kind: 'unreachable' });
  });

  test('rejects a request made after the client has closed', async () => {
    const { client } = await startClient((_request, response) => response.end());
    client.close();

    await expect(client.sendRequest(REQUEST)).rejects.toThrow('is closed');
  });

  test('retries an idempotent request whose idle connection the camera has dropped', async () => {
    const { server, client } = await startClient((_request, response) => response.end());
    await client.sendRequest(REQUEST);
    server.closeAllConnections();
    const response = await client.sendRequest({ ...REQUEST, isIdempotent: true });

    expect(response.statusCode).toBe(200);
  });

  test('sends any other request once, even if its connection breaks', async () => {
    const paths: unknown[] = [];
    const { client } = await startClient(({ url }, response) => {
      paths.push(url);
      if (url === '/format') response.destroy();
      else response.end();
    });
    await client.sendRequest({ ...REQUEST, path: '/status' });

    await expect(client.sendRequest({ ...REQUEST, path: '/format' })).rejects.toThrow('closed');
    expect(paths).toEqual(['/status', '/format']);
  });

  test('keeps two connections open after a burst of requests', async () => {
    const { server, client } = await startClient((_request, response) => response.end());
    await Promise.all(Array.from({ length: 8 }, () => client.sendRequest(REQUEST)));

    await expect.poll(promisify(server.getConnections.bind(server))).toBe(2);
  });
});

describe('openStream', () => {
  test('streams the body', async () => {
    const { client } = await startClient((_request, response) => response.end('clip'));
    const { body } = await client.openStream(REQUEST);

    expect(await readText(body)).toBe('clip');
  });

  test('fails the stream over maxBytes', async () => {
    const { client } = await startClient((_request, response) => response.write('x'.repeat(101)));
    const { body } = await client.openStream(REQUEST);

    await expect(readText(body)).rejects.toMatchObject({ kind: 'bad_reply' });
  });

  test('fails the stream when it stalls', async () => {
    const { client, clock } = await startClient((_request, response) => response.write('x'));
    const { body } = await client.openStream(REQUEST);
    const result = readText(body).catch((error) => error);
    await clock.advance(REQUEST.timeoutMs);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  test('fails the stream when the connection breaks', async () => {
    const { server, client } = await startClient((_request, response) => response.write('x'));
    const { body } = await client.openStream(REQUEST);
    server.closeAllConnections();

    await expect(readText(body)).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

test('says how to trust a self-signed certificate', () => {
  const error = Object.assign(new Error(), { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' });

  expect(toCameraError(error, 'camera').message).toContain('NODE_EXTRA_CA_CERTS');
});
