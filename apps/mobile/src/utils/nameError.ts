import { LIMITS, nameSchema } from '@tiltwatch/contracts';
import { i18n } from '../i18n';

/** Returns the field error for a name that `nameSchema` rejects, or null for a valid one. */
export function getNameError(name: string): string | null {
  const issue = nameSchema.safeParse(name).error?.issues[0];
  if (!issue) return null;
  const t = i18n.getFixedT(null, 'devices', 'nameError');
  if (issue.code === 'too_small') return t('missing');
  if (issue.code === 'too_big') return t('tooLong', { maxLength: LIMITS.maxNameLength });
  return t('unprintable');
}
