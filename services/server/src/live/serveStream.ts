import type { Response } from 'express';
import { createStreamEndedError, type OpenStream } from './streamRegistry';

/** Runs `sendReply` with a signal that aborts when the stream closes or the client disconnects. */
export async function serveStream(
  stream: OpenStream,
  response: Response,
  sendReply: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const abortReply = () => controller.abort();
  stream.signal.addEventListener('abort', abortReply);
  response.once('close', abortReply);
  try {
    await sendReply(controller.signal);
  } catch (error) {
    throw controller.signal.aborted ? createStreamEndedError() : error;
  } finally {
    stream.signal.removeEventListener('abort', abortReply);
    response.off('close', abortReply);
  }
}
