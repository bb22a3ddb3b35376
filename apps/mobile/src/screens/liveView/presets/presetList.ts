import { PATROL, type Preset, type SteeringSettings } from '@tiltwatch/contracts';

export function findUsableHome(presets: Preset[]): Preset | undefined {
  return presets.find((preset) => preset.kind === 'home' && !preset.lost);
}

export function listPatrolPoints(presets: Preset[]): Preset[] {
  return presets.filter((preset) => preset.kind === 'patrol');
}

/** A tour skips the points that the camera has lost. */
export function countTourPoints(presets: Preset[]): number {
  return listPatrolPoints(presets).filter((point) => !point.lost).length;
}

export function canTour(presets: Preset[]): boolean {
  return countTourPoints(presets) >= PATROL.minTourPointCount;
}

/** Numbers a new point after its position in the list, skipping names that are taken. */
export function suggestPointName(
  presets: Preset[],
  formatName: (pointNumber: number) => string,
): string {
  const names = listPatrolPoints(presets).map((point) => point.name);
  let pointNumber = names.length + 1;
  while (names.includes(formatName(pointNumber))) pointNumber++;
  return formatName(pointNumber);
}

/** Returns the IDs of `points`, with `presetId` moved to `newIndex`. */
export function movePoint(points: Preset[], presetId: string, newIndex: number): string[] {
  const presetIds = points.map((point) => point.id).filter((id) => id !== presetId);
  presetIds.splice(newIndex, 0, presetId);
  return presetIds;
}

/** Returns what `idleAction` needs and the camera does not have yet. */
export function findIdleProblem(
  idleAction: SteeringSettings['idleAction'],
  presets: Preset[],
): 'needsHome' | 'needsPoints' | null {
  if (idleAction === 'home' && !findUsableHome(presets)) return 'needsHome';
  if (idleAction === 'tour' && !canTour(presets)) return 'needsPoints';
  return null;
}
