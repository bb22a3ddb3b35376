import * as z from 'zod';

export const DAY_START = '00:00';
export const DAY_END = '24:00';
export const MAX_WORKING_RANGE_COUNT = 70;

export const workingRangeSchema = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday.'),
  start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm'),
  end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:mm, up to 24:00'),
});
export type WorkingRange = z.infer<typeof workingRangeSchema>;

interface WorkingHoursViolation {
  rule: 'end_not_after_start' | 'overlap';
  rangeIndex: number;
}

/** Returns the first range that breaks a rule. Zero-padded times compare correctly as strings. */
export function findWorkingHoursViolation(
  ranges: readonly WorkingRange[],
): WorkingHoursViolation | null {
  for (const [rangeIndex, range] of ranges.entries()) {
    if (range.end <= range.start) return { rule: 'end_not_after_start', rangeIndex };
    const overlapsEarlierRange = ranges
      .slice(0, rangeIndex)
      .some(
        (other) => other.day === range.day && other.start < range.end && range.start < other.end,
      );
    if (overlapsEarlierRange) return { rule: 'overlap', rangeIndex };
  }
  return null;
}

const VIOLATION_MESSAGES = {
  end_not_after_start: 'end must be after start; split an overnight range in two',
  overlap: 'ranges of one day must not overlap',
};

export const workingHoursSchema = z
  .array(workingRangeSchema)
  .max(MAX_WORKING_RANGE_COUNT)
  .superRefine((ranges, context) => {
    const violation = findWorkingHoursViolation(ranges);
    if (!violation) return;
    context.addIssue({
      code: 'custom',
      path: [violation.rangeIndex],
      message: VIOLATION_MESSAGES[violation.rule],
    });
  });

/** Splits a range that crosses midnight into one entry for each day. */
export function splitOvernightRange(range: WorkingRange): WorkingRange[] {
  if (range.end >= range.start) return [range];
  const eveningRange = { ...range, end: DAY_END };
  if (range.end === DAY_START) return [eveningRange];
  return [eveningRange, { day: (range.day + 1) % 7, start: DAY_START, end: range.end }];
}

/** `time` is local HH:mm. No ranges means always. */
export function isWithinWorkingHours(
  ranges: readonly WorkingRange[],
  day: number,
  time: string,
): boolean {
  return (
    ranges.length === 0 ||
    ranges.some((range) => range.day === day && range.start <= time && time < range.end)
  );
}
