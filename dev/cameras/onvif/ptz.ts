import type { PtzVector } from '@tiltwatch/contracts';
import type { CameraState } from '../cameraState';
import { areVectorsEqual, mapAxes, ZERO_VECTOR } from '../motor';
import { requirePtzProfile } from './profiles';
import {
  DEFAULT_MOVE_TIMEOUT_MS,
  getMoveTimeoutRangeSec,
  renderPtzConfiguration,
  renderPtzNode,
  renderPtzOptions,
  SECOND_VELOCITY_SPACE,
} from './ptzDescription';
import type { OperationCall, Operations } from './services';
import {
  createActionFault,
  createArgumentFault,
  createUnsupportedFault,
  renderFields,
  SoapFault,
  type XmlElement,
} from './soap';

const AXES = {
  pan: { element: 'PanTilt', attribute: '@x', feature: 'ptz' },
  tilt: { element: 'PanTilt', attribute: '@y', feature: 'ptz' },
  zoom: { element: 'Zoom', attribute: '@x', feature: 'zoom' },
} as const;

export function readVelocity(parameters: XmlElement): PtzVector | undefined {
  const velocity = parameters.findElement('Velocity');
  if (!velocity) return undefined;
  return mapAxes((axis) =>
    Number(velocity.readText(`${AXES[axis].element}/${AXES[axis].attribute}`) ?? 0),
  );
}

export function requireReadyMotor(call: OperationCall): void {
  requirePtzProfile(call);
  if (call.camera.isCalibrating()) throw new SoapFault('Receiver', ['Action'], 'MOTOR_BUSY');
}

/** Returns the requested velocity in the generic ±1 space, with 0 for an unsupported axis. */
function readGenericVelocity({ camera, parameters }: OperationCall): PtzVector {
  const { features, quirks } = camera.config;
  const velocity = readVelocity(parameters);
  if (!velocity) throw createArgumentFault('InvalidVelocity', 'Velocity is required');

  return mapAxes((axis) => {
    const element = parameters.findElement(`Velocity/${AXES[axis].element}`);
    if (!element) return 0;
    if (!features[AXES[axis].feature]) {
      if (!quirks.faultsOnUnsupportedAxis) return 0;
      throw createArgumentFault('SpaceNotSupported', `The PTZ node has no ${axis} space`);
    }
    const usesSecondSpace = element.readText('@space')?.endsWith(SECOND_VELOCITY_SPACE.name);
    const value = velocity[axis] / (usesSecondSpace ? SECOND_VELOCITY_SPACE.limit : 1);
    if (Math.abs(value) <= 1) return value;
    throw createArgumentFault('InvalidVelocity', `The ${axis} velocity is out of bounds`);
  });
}

function readMoveTimeoutMs({ camera, parameters }: OperationCall): number {
  const timeoutMs = parameters.readDurationMs('Timeout');
  if (timeoutMs === undefined) return DEFAULT_MOVE_TIMEOUT_MS;
  const { min, max } = getMoveTimeoutRangeSec(camera);
  const isInRange = timeoutMs >= min * 1000 && timeoutMs <= max * 1000;
  if (isInRange && !camera.config.quirks.faultsOnMoveTimeout) return timeoutMs;
  throw createArgumentFault('TimeoutNotSupported', 'The timeout is outside the supported range');
}

function applyMotorQuirks(camera: CameraState, velocity: PtzVector): PtzVector {
  const { quirks } = camera.config;
  const flipSign = quirks.reversesAxesWhenFlipped && camera.stored.settings.flip ? -1 : 1;
  const signs = {
    pan: quirks.reversesPan ? -flipSign : flipSign,
    tilt: quirks.reversesTilt ? -flipSign : flipSign,
    zoom: 1,
  };
  const minimumSpeed = quirks.minimumMotorSpeed ?? Number.EPSILON;
  return mapAxes((axis) =>
    Math.abs(velocity[axis]) < minimumSpeed ? 0 : velocity[axis] * signs[axis],
  );
}

function renderStatus(camera: CameraState): string {
  const { features, quirks } = camera.config;
  const { pan, tilt, zoom } = camera.motor.getPosition();
  const position =
    (features.ptz ? `<tt:PanTilt x="${pan.toFixed(6)}" y="${tilt.toFixed(6)}"/>` : '') +
    (features.zoom ? `<tt:Zoom x="${zoom.toFixed(6)}"/>` : '');
  const state = quirks.moveStatus === 'alwaysMoving' || camera.motor.isMoving() ? 'MOVING' : 'IDLE';
  const moveStatus = renderFields('tt', {
    PanTilt: features.ptz ? state : undefined,
    Zoom: features.zoom ? state : undefined,
  });
  return renderFields('tt', {
    Position: quirks.omitsPosition ? undefined : position,
    MoveStatus: quirks.moveStatus === 'absent' ? undefined : moveStatus,
    UtcTime: camera.getCameraDate().toISOString(),
  });
}

export const ptzOperations: Operations = {
  GetNodes: ({ camera }) => renderPtzNode(camera),
  GetNode: ({ camera }) => renderPtzNode(camera),
  GetConfigurations: ({ camera }) => renderPtzConfiguration('tptz:PTZConfiguration', camera),
  GetConfiguration: ({ camera }) => renderPtzConfiguration('tptz:PTZConfiguration', camera),
  GetConfigurationOptions: ({ camera }) => renderPtzOptions(camera),

  GetStatus(call) {
    requirePtzProfile(call);
    return renderFields('tptz', { PTZStatus: renderStatus(call.camera) });
  },

  ContinuousMove(call) {
    requireReadyMotor(call);
    const { camera } = call;
    const { ignoresMoveTimeout, ignoresZeroVelocity } = camera.config.quirks;
    const velocity = readGenericVelocity(call);
    const timeoutMs = readMoveTimeoutMs(call);
    if (ignoresZeroVelocity && areVectorsEqual(velocity, ZERO_VECTOR)) return;

    // In ONVIF, an axis that the request omits keeps its current motion.
    const current = camera.motor.getCommandedVelocity();
    const requested = applyMotorQuirks(camera, velocity);
    const merged = mapAxes((axis) =>
      call.parameters.findElement(`Velocity/${AXES[axis].element}`)
        ? requested[axis]
        : current[axis],
    );
    camera.motor.startMove(merged, ignoresMoveTimeout ? Infinity : timeoutMs);
  },

  Stop(call) {
    requirePtzProfile(call);
    if (call.camera.config.quirks.lacksStop) throw createUnsupportedFault();
    call.camera.motor.stopMove();
  },

  GotoHomePosition(call) {
    requireReadyMotor(call);
    const { camera } = call;
    if (camera.config.quirks.homePosition === 'missing') {
      throw createActionFault('NoHomePosition', 'No home position has been defined');
    }
    camera.motor.goToPosition(camera.homePosition);
  },

  SetHomePosition(call) {
    requirePtzProfile(call);
    const { camera } = call;
    if (camera.config.quirks.homePosition) {
      throw createActionFault('CannotOverwriteHome', 'The home position cannot be overwritten');
    }
    camera.homePosition = camera.motor.getPosition();
  },
};
