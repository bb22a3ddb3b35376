import { type MediaDescription, parse as parseSdp } from 'sdp-transform';

type G711Codec = 'PCMU' | 'PCMA';

const SAMPLE_RATE = 8000;
const MAX_PAYLOAD_TYPE = 127;
/** These payload types need no `rtpmap` line (RFC 3551). */
const STATIC_CODECS: Record<number, G711Codec> = { 0: 'PCMU', 8: 'PCMA' };

export interface BackchannelTrack {
  /** The URI for SETUP. */
  trackUri: string;
  /** The URI for PLAY and TEARDOWN. */
  sessionUri: string;
  payloadType: number;
  codec: G711Codec;
}

/** Cameras expect a relative control to be appended to the base, even after a query string. */
function resolveControlUri(baseUri: string, control: string | number = '*'): string {
  // The parser returns a number for a control such as `2`.
  let uri = String(control);
  if (uri === '*') uri = baseUri;
  else if (!/^rtsp:\/\//i.test(uri)) uri = `${baseUri.replace(/\/$/, '')}/${uri}`;
  // Whitespace or a control character would break the request line.
  return uri.replace(/[^!-~]/g, '');
}

function findCodec({ rtp }: MediaDescription, payloadType: number): G711Codec | undefined {
  const mapping = rtp.find(({ payload }) => payload === payloadType);
  if (!mapping) return STATIC_CODECS[payloadType];
  const codec = String(mapping.codec).toUpperCase();
  const isG711 = codec === 'PCMU' || codec === 'PCMA';
  return isG711 && mapping.rate === SAMPLE_RATE ? codec : undefined;
}

function listPayloadTypes({ payloads }: MediaDescription): number[] {
  const payloadTypes = String(payloads).match(/\d+/g) ?? [];
  return payloadTypes.map(Number).filter((payloadType) => payloadType <= MAX_PAYLOAD_TYPE);
}

/** Returns the first `sendonly` audio track that accepts G.711 at 8 kHz. */
export function findBackchannelTrack(sdp: string, baseUri: string): BackchannelTrack | undefined {
  const session = parseSdp(sdp);
  for (const media of session.media) {
    if (media.type !== 'audio' || media.direction !== 'sendonly') continue;
    for (const payloadType of listPayloadTypes(media)) {
      const codec = findCodec(media, payloadType);
      if (!codec) continue;
      return {
        trackUri: resolveControlUri(baseUri, media.control),
        sessionUri: resolveControlUri(baseUri, session.control),
        payloadType,
        codec,
      };
    }
  }
  return undefined;
}
