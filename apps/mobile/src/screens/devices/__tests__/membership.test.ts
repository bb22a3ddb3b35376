import { expect, it } from 'vitest';
import { describeMembershipChange, subtractMembers } from '../membership';

const gate = { id: '1', name: 'Gate' };
const dock = { id: '2', name: 'Dock' };

it('does not count a renamed device as a new member', () => {
  expect(subtractMembers([{ ...gate, name: 'Main gate' }, dock], [gate])).toEqual([dock]);
});

it.each([
  [[], [], ''],
  [[gate], [], 'Gate was added to your account.'],
  [[gate, dock], [], '2 devices were added to your account.'],
  [[], [gate, dock], '2 devices were removed from your account.'],
  [[gate], [dock], 'Dock was removed from your account. Gate was added to your account.'],
])('describes adding %j and removing %j in one message', (added, removed, expectedMessage) => {
  expect(describeMembershipChange(added, removed)).toBe(expectedMessage);
});

it('keeps markup and translation syntax in a name as text', () => {
  const name = 'Tor <Süd> $t(title) {{count}} $&';
  expect(describeMembershipChange([{ id: '1', name }], [])).toBe(
    `${name} was added to your account.`,
  );
});
