import { Mutex } from 'async-mutex';
import type { Camera } from '../devices/camera';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/routeTable';
import type { ServerContext } from '../serverContext';
import { openTalk, type Talk } from './talk';

/** Allows one talker at a time on a camera. */
export function createTalkWorker(context: ServerContext, camera: Camera) {
  const mutex = new Mutex();
  let latestTalk: Talk | null = null;

  async function startTalk(session: Session): Promise<string> {
    // A quick second press may overtake the end of the same phone's first talk.
    if (latestTalk?.isActive() && latestTalk.sessionId !== session.id)
      throw new ApiError('talk_busy', 'Someone else is talking.');
    await latestTalk?.endTalk();
    latestTalk = await openTalk(context, camera, session);
    return latestTalk.id;
  }

  return {
    startTalk: (session: Session) => mutex.runExclusive(() => startTalk(session)),
    requireTalk(session: Session, talkId: string): Talk {
      if (latestTalk?.isActive() && latestTalk.id === talkId && latestTalk.sessionId === session.id)
        return latestTalk;
      throw new ApiError('not_found', `This session has no active talk ${talkId}.`);
    },
    // The driver closes the channel next, so shutdown does not wait for queued audio.
    close: () => void latestTalk?.endTalk(),
  };
}
