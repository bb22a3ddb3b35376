import { randomBytes } from 'node:crypto';
import { createServer, type Server, type Socket } from 'node:net';
import { createDigestChallenge, verifyDigest } from '../authentication';
import { getWallClockMs, type CameraState } from '../cameraState';
import { MAIN_STREAM_PATH } from '../onvif/profiles';
import type { LiveStream } from './liveStream';
import {
  formatPacket,
  formatReply,
  parseMessage,
  type RtspReply,
  type RtspRequest,
} from './messages';
import { renderSdp, type TrackName } from './sdp';
import type { Speaker } from './speaker';

const BACKCHANNEL_TAG = 'www.onvif.org/ver20/backchannel';
const METHODS = 'OPTIONS, DESCRIBE, SETUP, PLAY, TEARDOWN, GET_PARAMETER, SET_PARAMETER';
/** A client with this much unread loses packets. */
const SEND_BUFFER_LIMIT_BYTES = 2 ** 20;

interface Session {
  id: string;
  channelsByTrack: Partial<Record<TrackName, number>>;
  isPlaying: boolean;
}

/** One TCP connection, which carries at most one session with its interleaved RTP. */
class RtspConnection {
  private unparsedBytes = Buffer.alloc(0);
  private describedTracks: TrackName[] = [];
  private session: Session | null = null;

  constructor(
    private readonly socket: Socket,
    private readonly camera: CameraState,
    private readonly liveStream: LiveStream,
    private readonly speaker: Speaker,
  ) {}

  receiveBytes(chunk: Buffer): void {
    this.unparsedBytes = Buffer.concat([this.unparsedBytes, chunk]);
    while (true) {
      const message = parseMessage(this.unparsedBytes);
      if (!message) return;
      this.unparsedBytes = this.unparsedBytes.subarray(message.byteCount);
      if (message.kind === 'request') {
        this.socket.write(formatReply(message, this.handleRequest(message)));
      } else if (
        this.session?.isPlaying &&
        message.channel === this.session.channelsByTrack.backchannel
      ) {
        this.speaker.receivePacket(message.packet);
      }
    }
  }

  sendPacket(track: TrackName, packet: Buffer): void {
    const channel = this.session?.channelsByTrack[track];
    if (channel === undefined || this.socket.writableLength > SEND_BUFFER_LIMIT_BYTES) return;
    this.socket.write(formatPacket(channel, packet));
  }

  endSession(): void {
    if (!this.session) return;
    if ('backchannel' in this.session.channelsByTrack) this.speaker.level = 0;
    this.liveStream.removeClient(this);
    this.camera.counters.openRtspSessions -= 1;
    this.session = null;
  }

  private startSession(): Session {
    this.camera.counters.openRtspSessions += 1;
    this.camera.counters.totalRtspSessions += 1;
    return { id: randomBytes(8).toString('hex'), channelsByTrack: {}, isPlaying: false };
  }

  private handleRequest(request: RtspRequest): RtspReply {
    const { camera } = this;
    const { method, uri, headers } = request;
    if (method === 'OPTIONS') return { status: 200, headers: { Public: METHODS } };
    if (!verifyDigest(camera, { method, uri, authorization: headers.authorization })) {
      return {
        status: 401,
        headers: { 'WWW-Authenticate': createDigestChallenge(camera, 'rtsp') },
      };
    }

    camera.logRequest({ protocol: 'rtsp', operation: method, receivedAtMs: getWallClockMs() });
    if (method === 'DESCRIBE') return this.describeStream(request);
    if (method === 'SETUP') return this.setUpTrack(request);
    return this.handleSessionRequest(request);
  }

  private describeStream({ uri, headers }: RtspRequest): RtspReply {
    const { features, video } = this.camera.config;
    const requiresBackchannel = headers.require === BACKCHANNEL_TAG;
    if (requiresBackchannel && !features.talk) {
      return { status: 551, headers: { Unsupported: BACKCHANNEL_TAG } };
    }
    if (!uri.endsWith(MAIN_STREAM_PATH) || (!video && !requiresBackchannel)) return { status: 404 };

    this.describedTracks = requiresBackchannel
      ? ['video', 'audio', 'backchannel']
      : ['video', 'audio'];
    const contentBase = this.camera.getAdvertisedUrl('rtsp', `${MAIN_STREAM_PATH}/`);
    return {
      status: 200,
      headers: { 'Content-Type': 'application/sdp', 'Content-Base': contentBase },
      body: renderSdp(this.camera, this.describedTracks),
    };
  }

  private setUpTrack({ uri, headers }: RtspRequest): RtspReply {
    const track = this.describedTracks.find((name) => uri.endsWith(`${MAIN_STREAM_PATH}/${name}`));
    if (!track) return { status: 404 };
    const transport = headers.transport?.match(/^RTP\/AVP\/TCP;.*interleaved=(\d+)/);
    if (!transport) return { status: 461 };

    const channel = Number(transport[1]);
    this.session ??= this.startSession();
    this.session.channelsByTrack[track] = channel;
    return {
      status: 200,
      headers: {
        Session: `${this.session.id};timeout=60`,
        Transport: `RTP/AVP/TCP;unicast;interleaved=${channel}-${channel + 1}`,
      },
    };
  }

  private handleSessionRequest({ method, headers }: RtspRequest): RtspReply {
    const { session } = this;
    if (!session || headers.session?.split(';')[0] !== session.id) return { status: 454 };
    switch (method) {
      case 'PLAY':
        session.isPlaying = true;
        if ('video' in session.channelsByTrack) this.liveStream.addClient(this);
        break;
      case 'TEARDOWN':
        this.endSession();
        break;
      case 'GET_PARAMETER':
      case 'SET_PARAMETER':
        break;
      default:
        return { status: 501 };
    }
    return { status: 200, headers: { Session: session.id } };
  }
}

export function createRtspServer(
  camera: CameraState,
  liveStream: LiveStream,
  speaker: Speaker,
): Server {
  return createServer({ noDelay: true }, (socket) => {
    const connection = new RtspConnection(socket, camera, liveStream, speaker);
    socket.on('data', (chunk) => connection.receiveBytes(chunk));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => connection.endSession());
  });
}
