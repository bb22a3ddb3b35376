/** Deviations that real cameras show. All are off by default, and any can be combined. */
export interface Quirks {
  ignoresMoveTimeout?: boolean;
  faultsOnMoveTimeout?: boolean;
  /** The advertised PTZTimeout range, by default 1 to 60 s. A timeout outside it faults. */
  moveTimeoutRangeSec?: { min: number; max: number };
  lacksStop?: boolean;
  ignoresZeroVelocity?: boolean;
  /** A move that names an axis missing from `features` faults, even at zero velocity. */
  faultsOnUnsupportedAxis?: boolean;
  /** Lists a ±7 velocity space before the generic ±1 space. */
  listsSecondVelocitySpace?: boolean;
  /** An axis commanded below this speed, 0 to 1, does not turn. */
  minimumMotorSpeed?: number;
  /** Moves fault for this long after the start and after each reboot. */
  calibrationMs?: number;
  reversesPan?: boolean;
  reversesTilt?: boolean;
  reversesAxesWhenFlipped?: boolean;
  moveStatus?: 'absent' | 'alwaysMoving';
  omitsPosition?: boolean;

  /** Presets 33 to 44 and 92 to 105 are commands, and 94 reboots the camera. */
  hasCommandPresets?: boolean;
  listsEmptyPresetSlots?: boolean;
  removePresetRemovesAll?: boolean;
  /** The first token is `001`, `0`, `1.10` or a UUID. By default it is `1`. */
  presetTokenFormat?: 'padded' | 'zeroBased' | 'decimal' | 'uuid';
  /** Refuses a name with any character other than ASCII letters, digits, `_` and `-`. */
  refusesSpecialPresetNames?: boolean;
  ignoresPresetNames?: boolean;
  refusesSetPresetWhileMoving?: boolean;
  homePosition?: 'missing' | 'fixed';

  /** As behind NAT, every URL that the camera names has an address where nothing listens. */
  advertisesInnerAddress?: boolean;
  /** The snapshot URL answers 302, to another URL that serves the snapshot. */
  redirectsSnapshots?: boolean;
  clockOffsetMs?: number;
  resetsClockOnReboot?: boolean;
  /** This many consecutive failed logins lock every login out for 30 minutes. */
  lockoutAfterFailedLogins?: number;
  /** Accepts this scheme alone. By default both are accepted. */
  onvifAuthentication?: 'wsSecurity' | 'httpDigest';
  /** The default is `digest`. */
  snapshotAuthentication?: 'basic' | 'digest';
  faultsOnGetServices?: boolean;
  /** Lists an unsuitable profile before the main one. */
  firstProfile?: 'withoutPtz' | 'jpeg';
  rebootsOnFlip?: boolean;

  /** Drops the connection of a PullMessages call that has waited this long. */
  dropsEventPullAfterMs?: number;
  /** The data item of DigitalInput events. The default is `LogicalState`. */
  inputStateItem?: 'State' | 'LogicalState';
}
