import {
  nameSchema,
  sleepIdleSecSchema,
  type DeviceSettings,
  type SettingsChange,
} from '@tiltwatch/contracts';
import { sortRanges } from '../workingHours/weeklyRanges';

/** Text fields hold what was typed. A setting that is unsupported or not loaded is undefined. */
export interface FormValues extends Omit<SettingsChange, 'sleepIdleSec'> {
  name: string;
  sleepIdleText?: string;
}

export type FormEdits = Partial<FormValues>;

export function buildFormValues(name: string, settings: DeviceSettings | undefined): FormValues {
  if (!settings) return { name };
  const { resolution, flip, nightMode, motionSensitivity, sleepMode } = settings;
  return {
    name,
    resolution,
    flip,
    nightMode,
    motionSensitivity,
    sleepMode,
    sleepIdleText: settings.sleepIdleSec?.toString(),
    workingHours: sortRanges(settings.workingHours),
  };
}

/** Keeps the edits that differ from `savedValues`, so that a save overwrites nothing else. */
export function omitUnchangedEdits(edits: FormEdits, savedValues: FormEdits): FormEdits {
  const savedByField = new Map(Object.entries(savedValues));
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(savedByField.get(field)),
    ),
  );
}

/** Returns undefined unless `text` is a whole number of seconds within the limits. */
export function parseIdleTimeout(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? sleepIdleSecSchema.safeParse(Number(digits)).data : undefined;
}

/** Splits valid edits into the bodies of the two requests. A null body needs no request. */
export function buildRequestBodies({ name, sleepIdleText, ...otherEdits }: FormEdits) {
  const change: SettingsChange = {
    ...otherEdits,
    ...(sleepIdleText !== undefined && { sleepIdleSec: parseIdleTimeout(sleepIdleText) }),
  };
  return {
    renameBody: name === undefined ? null : { name: nameSchema.parse(name) },
    settingsBody: Object.keys(change).length > 0 ? change : null,
  };
}
