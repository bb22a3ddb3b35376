# MediaMTX 1.17 for Tiltwatch. See docs/live-video.md.
# Only the WebRTC media port faces the network. Nobody can publish.

logLevel: warn

authMethod: internal
authInternalUsers:
  - user: tiltwatch
    # No password has this hash, so every request is refused until the environment variable
    # MTX_AUTHINTERNALUSERS_0_PASS supplies the real one. Never leave it empty: MediaMTX then
    # accepts any password.
    pass: 'sha256:unset'
    ips: ['127.0.0.1', '::1']
    permissions:
      - action: api
      - action: read
      - action: playback

api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

playback: true
playbackAddress: 127.0.0.1:9996
playbackAllowOrigins: []

hls: true
hlsAddress: 127.0.0.1:8888
hlsAllowOrigins: []
hlsVariant: lowLatency
hlsMuxerCloseAfter: 10s

webrtc: true
webrtcAddress: 127.0.0.1:8889
webrtcAllowOrigins: []
webrtcLocalUDPAddress: :8189
# Behind NAT, list the address at which phones reach that port.
webrtcAdditionalHosts: []
webrtcICEServers2: []

rtsp: false
rtmp: false
srt: false
metrics: false
pprof: false

pathDefaults:
  # The server sets where recordings go, and deletes the old ones.
  recordDeleteAfter: 0s

paths:
  # The server adds each camera's path through the API. This sourceless entry keeps the recordings
  # of a camera that has no path reachable.
  '~^camera-[0-9a-f-]{36}$':
