import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import * as z from 'zod';
import type { ServerContext } from '../serverContext';
import { getPathName, type MediaMtxClient } from './mediaMtxClient';
import type { OpenStream } from './streamRegistry';
import { startSyncLoop } from './syncLoop';

const TAG_PREFIX = 'tiltwatch=';
// MediaMTX answers once the camera's RTSP session is up, and allows 10 s for that.
const ANSWER_TIMEOUT_MS = 12_000;

const sessionSchema = z.object({ id: z.uuid(), query: z.string() });

/**
 * MediaMTX checks a WebRTC session only when it starts. Each one therefore carries a tag in its
 * query string: a session renews the stream that has its tag, and is kicked if no stream has it.
 * That also ends the sessions of an earlier server process, and those whose answer was lost.
 */
export function startWhepSessions(context: ServerContext, client: MediaMtxClient) {
  const tagsByStream = new Map<OpenStream, string>();

  async function kickSession(sessionId: string): Promise<void> {
    const path = `/v3/webrtcsessions/kick/${sessionId}`;
    // A session that has just ended gives a 404. Any that remains is kicked by the next sync.
    const reply = await client.sendRequest('api', path, { method: 'POST' });
    reply.body.resume();
  }

  const syncSessions = startSyncLoop(context, 'sync WebRTC sessions', async () => {
    const sessions = await client.listItems('/v3/webrtcsessions/list', sessionSchema);
    const streamsByTag = new Map([...tagsByStream].map(([stream, tag]) => [tag, stream]));
    for (const { query } of sessions) streamsByTag.get(query)?.renew();
    const orphanedSessions = sessions.filter(
      ({ query }) => query.startsWith(TAG_PREFIX) && !streamsByTag.has(query),
    );
    await Promise.all(orphanedSessions.map(({ id }) => kickSession(id)));
  });

  /** A stream has one tag, so a second session replaces its first. */
  function assignTag(stream: OpenStream): string {
    if (tagsByStream.has(stream)) void syncSessions();
    else
      stream.signal.addEventListener('abort', () => {
        tagsByStream.delete(stream);
        void syncSessions();
      });
    const tag = TAG_PREFIX + randomUUID();
    tagsByStream.set(stream, tag);
    return tag;
  }

  return {
    /** Returns the SDP answer. */
    async createSession(stream: OpenStream, offer: string, signal: AbortSignal): Promise<string> {
      signal.throwIfAborted();
      const path = `/${getPathName(stream.camera.id)}/whep?${assignTag(stream)}`;
      const reply = await client.requireReply('webRtc', path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/sdp' },
        body: offer,
        timeoutMs: ANSWER_TIMEOUT_MS,
        signal,
      });
      return readText(reply.body);
    },
  };
}
