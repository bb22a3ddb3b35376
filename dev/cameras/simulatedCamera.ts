import { CameraState } from './cameraState';
import { createHttpServer } from './http/httpServer';
import { startListener } from './listener';
import { MAIN_STREAM_PATH } from './onvif/profiles';
import { PullPoints } from './onvif/pullPoints';
import { createPictureSource } from './picture';
import { LiveStream } from './rtsp/liveStream';
import { createRtspServer } from './rtsp/rtspServer';
import { Speaker } from './rtsp/speaker';
import type { SimulatedCamera, SimulatedCameraOptions } from './types';

/** Starts an ONVIF camera on 127.0.0.1, with an HTTP port and an RTSP port. */
export async function startSimulatedCamera(
  options: SimulatedCameraOptions = {},
): Promise<SimulatedCamera> {
  const camera = new CameraState(options);
  const { config, motor, properties, events } = camera;
  const picture = await createPictureSource(camera);
  const pullPoints = new PullPoints(camera);
  const speaker = new Speaker();
  const liveStream = new LiveStream(camera, picture);

  const rtspServer = createRtspServer(camera, liveStream, speaker);
  const rtspListener = await startListener(camera, rtspServer, config.rtspPort);
  config.rtspPort = rtspListener.port;
  const httpServer = createHttpServer(camera, picture, pullPoints);
  const httpListener = await startListener(camera, httpServer, config.port).catch(async (error) => {
    await rtspListener.close();
    throw error;
  });
  config.port = httpListener.port;
  const origin = `http://127.0.0.1:${config.port}`;
  if (config.video?.alwaysRunning) liveStream.startEncoding();

  return {
    url: `${origin}/onvif/device_service`,
    origin,
    rtspUrl: `rtsp://127.0.0.1:${config.rtspPort}${MAIN_STREAM_PATH}`,
    port: config.port,
    rtspPort: config.rtspPort,
    username: config.username,
    password: config.password,
    serialNumber: config.serialNumber,

    getPosition: () => motor.getPosition(),
    setPosition: (position) => motor.setPosition(position),
    isMoving: () => motor.isMoving(),
    getCommandedVelocity: () => motor.getCommandedVelocity(),
    getPresets: () => structuredClone(camera.stored.presets),
    setPreset(preset) {
      camera.removePreset(preset.token);
      camera.updateStoredState({ presets: [...camera.stored.presets, preset] });
    },
    removePreset: (token) => camera.removePreset(token),

    getRequests: (operation) =>
      camera.requests.filter((request) => !operation || request.operation === operation),
    clearRequests() {
      camera.requests = [];
    },
    onRequest(listener) {
      events.on('request', listener);
      return () => events.off('request', listener);
    },
    getCounters: () => ({
      ...camera.counters,
      openSubscriptions: pullPoints.listSubscriptions().length,
    }),

    setMotion: (active) => camera.setProperty('motion', active),
    setSensor: (active) => camera.setProperty('sensor', active),
    getOutputs: () => ({ siren: properties.siren, light: properties.light }),
    setOutput: (output, on) => camera.setProperty(output, on),
    getTalkSamples: () => speaker.getSamples(),
    getTalkLevel: () => speaker.level,

    getSettings: () => ({ ...camera.stored.settings }),
    updateSettings: (change) => camera.updateSettings(change),
    getFirmwareVersion: () => config.firmwareVersion,
    setFirmwareVersion(version) {
      config.firmwareVersion = version;
    },

    setOffline: (offline) => camera.setOffline(offline),
    isOnline: () => camera.isOnline(),
    setStalled(stalled) {
      camera.isStalled = stalled;
      if (!stalled) events.emit('stallEnd');
    },
    reboot: (downtimeMs) => camera.reboot(downtimeMs),
    onReboot: (listener) => events.on('reboot', listener),
    setQuirks(change) {
      Object.assign(config.quirks, change);
    },
    setMisbehaviour(misbehaviour) {
      camera.misbehaviour = misbehaviour;
    },
    async close() {
      camera.powerOff();
      liveStream.stopEncoding();
      await Promise.all([httpListener.close(), rtspListener.close()]);
    },
  };
}
