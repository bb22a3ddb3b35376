import {
  DAY_END,
  DAY_START,
  findWorkingHoursViolation,
  MAX_WORKING_RANGE_COUNT,
  splitOvernightRange,
  type WorkingRange,
} from '@tiltwatch/contracts';

/** Day numbers in display order, Monday first. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];

export type TimeRange = Omit<WorkingRange, 'day'>;

/** The same times on several days. While it is being edited, `end` may be on the next day. */
export interface RangeGroup extends TimeRange {
  days: number[];
}

type GroupViolation =
  { rule: 'noDays' | 'emptyRange' | 'tooMany' } | { rule: 'overlap'; day: number };

export function isAllDay({ start, end }: TimeRange): boolean {
  return start === DAY_START && end === DAY_END;
}

export function sortRanges(ranges: WorkingRange[]): WorkingRange[] {
  return [...ranges].sort(
    (a, b) => WEEK_DAYS.indexOf(a.day) - WEEK_DAYS.indexOf(b.day) || a.start.localeCompare(b.start),
  );
}

function hasSameTimes(a: TimeRange, b: TimeRange): boolean {
  return a.start === b.start && a.end === b.end;
}

export function groupRanges(ranges: WorkingRange[]): RangeGroup[] {
  const groups: RangeGroup[] = [];
  for (const { day, ...times } of sortRanges(ranges)) {
    const group = groups.find((candidate) => hasSameTimes(candidate, times));
    if (group) group.days.push(day);
    else groups.push({ ...times, days: [day] });
  }
  return groups;
}

export function removeGroup(ranges: WorkingRange[], group: RangeGroup): WorkingRange[] {
  return ranges.filter((range) => !hasSameTimes(range, group));
}

/** Adds one range for each day of `group`, or two if it runs overnight. */
export function addGroup(ranges: WorkingRange[], { days, start, end }: RangeGroup): WorkingRange[] {
  return sortRanges([
    ...ranges,
    ...days.flatMap((day) => splitOvernightRange({ day, start, end })),
  ]);
}

/** Joins the ranges of a day that overlap or touch. */
export function mergeRanges(ranges: WorkingRange[]): WorkingRange[] {
  const mergedRanges: WorkingRange[] = [];
  for (const range of sortRanges(ranges)) {
    const previous = mergedRanges.at(-1);
    if (previous?.day !== range.day || previous.end < range.start) mergedRanges.push({ ...range });
    else if (previous.end < range.end) previous.end = range.end;
  }
  return mergedRanges;
}

/** Returns the rule that adding `group` to `ranges` would break. */
export function findGroupViolation(
  ranges: WorkingRange[],
  group: RangeGroup,
): GroupViolation | null {
  if (group.days.length === 0) return { rule: 'noDays' };
  if (group.start === group.end) return { rule: 'emptyRange' };
  const nextRanges = addGroup(ranges, group);
  if (nextRanges.length > MAX_WORKING_RANGE_COUNT) return { rule: 'tooMany' };
  const violation = findWorkingHoursViolation(nextRanges);
  const overlappingRange = violation && nextRanges[violation.rangeIndex];
  return overlappingRange ? { rule: 'overlap', day: overlappingRange.day } : null;
}

/** Returns the times outside `ranges`. No ranges means always, which leaves none. */
export function listSilentRanges(ranges: WorkingRange[]): WorkingRange[] {
  if (ranges.length === 0) return [];
  return WEEK_DAYS.flatMap((day) => {
    const dayRanges = sortRanges(ranges.filter((range) => range.day === day));
    return [DAY_START, ...dayRanges.map(({ end }) => end)]
      .map((start, index) => ({ day, start, end: dayRanges[index]?.start ?? DAY_END }))
      .filter(({ start, end }) => start < end);
  });
}
