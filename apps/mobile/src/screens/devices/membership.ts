import type { Device } from '@tiltwatch/contracts';
import { i18n } from '../../i18n';

export type Member = Pick<Device, 'id' | 'name'>;

/** Returns the members of `members` that are not in `others`. */
export function subtractMembers(members: Member[], others: Member[]): Member[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return members.filter(({ id }) => !otherIds.has(id));
}

function describeMembers(change: 'added' | 'removed', members: Member[]): string {
  const [firstMember] = members;
  if (!firstMember) return '';
  return i18n.t(`membership.${change}`, {
    ns: 'devices',
    count: members.length,
    name: firstMember.name,
  });
}

/** Returns one message for any number of changes, or an empty string for none. */
export function describeMembershipChange(added: Member[], removed: Member[]): string {
  return `${describeMembers('removed', removed)} ${describeMembers('added', added)}`.trim();
}
