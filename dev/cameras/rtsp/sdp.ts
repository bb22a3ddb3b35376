import type { CameraState } from '../cameraState';

export const VIDEO_PAYLOAD_TYPE = 96;

export type TrackName = 'video' | 'audio' | 'backchannel';

export function renderSdp(camera: CameraState, tracks: TrackName[]): string {
  const codecLines =
    camera.config.video?.codec === 'h265'
      ? [`a=rtpmap:${VIDEO_PAYLOAD_TYPE} H265/90000`]
      : [
          `a=rtpmap:${VIDEO_PAYLOAD_TYPE} H264/90000`,
          `a=fmtp:${VIDEO_PAYLOAD_TYPE} packetization-mode=1`,
        ];
  // ONVIF states each direction from the client's side.
  const linesByTrack = {
    video: [`m=video 0 RTP/AVP ${VIDEO_PAYLOAD_TYPE}`, ...codecLines, 'a=recvonly'],
    audio: ['m=audio 0 RTP/AVP 0', 'a=rtpmap:0 PCMU/8000', 'a=recvonly'],
    backchannel: [
      'm=audio 0 RTP/AVP 0 8',
      'a=rtpmap:0 PCMU/8000',
      'a=rtpmap:8 PCMA/8000',
      'a=sendonly',
    ],
  };
  return [
    'v=0',
    'o=- 0 0 IN IP4 127.0.0.1',
    's=Live',
    'c=IN IP4 0.0.0.0',
    't=0 0',
    'a=control:*',
    ...tracks.flatMap((track) => [...linesByTrack[track], `a=control:${track}`]),
    '',
  ].join('\r\n');
}
