import { ApiError } from '../../http/apiError';
import type { CoreServices } from '../../serverContext';

const GRANT_TTL_MS = 5 * 60_000;

/** A grant is `<session id>.<expiry>.<signature>`, and is valid for the one clip that it signs. */
export function createPlaybackGrants({ clock, secrets }: Pick<CoreServices, 'clock' | 'secrets'>) {
  const extendedExpiries = new Map<string, number>();

  const getSignedText = (sessionId: string, expiresAtMs: string, clipName: string) =>
    `playback:${sessionId}:${expiresAtMs}:${clipName}`;

  return {
    issueGrant(sessionId: string, clipName: string): string {
      const expiresAtMs = String(clock.now() + GRANT_TTL_MS);
      const signature = secrets.signText(getSignedText(sessionId, expiresAtMs, clipName));
      return `${sessionId}.${expiresAtMs}.${signature}`;
    },

    /** Returns the grant's session id. The caller must check that the session still has access. */
    verifyGrant(grant: string, clipName: string): string {
      const [, sessionId = '', expiresAtMs = '', signature = ''] =
        /^([\w-]+)\.(\d+)\.([\w-]+)$/.exec(grant) ?? [];
      if (!secrets.verifySignature(getSignedText(sessionId, expiresAtMs, clipName), signature))
        throw new ApiError('unauthenticated', 'The playback grant is not valid for this clip.');
      if (clock.now() >= (extendedExpiries.get(grant) ?? Number(expiresAtMs)))
        throw new ApiError('unauthenticated', 'The playback grant has expired.');
      return sessionId;
    },

    /** Restarts the lifetime of a verified grant, so that it lasts while its clip is being played. */
    extendGrant(grant: string): void {
      for (const [storedGrant, expiresAtMs] of extendedExpiries) {
        if (clock.now() >= expiresAtMs) extendedExpiries.delete(storedGrant);
      }
      extendedExpiries.set(grant, clock.now() + GRANT_TTL_MS);
    },
  };
}
