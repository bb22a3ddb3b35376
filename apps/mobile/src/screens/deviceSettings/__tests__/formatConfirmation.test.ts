import { expect, test } from 'vitest';
import { isFormatConfirmed } from '../maintenance/formatConfirmation';

test.each(['FORMAT', ' format ', 'For mat', 'ＦＯＲＭＡＴ'])('accepts %j', (text) => {
  expect(isFormatConfirmed(text)).toBe(true);
});

test.each(['', 'FORMA', 'do not format'])('rejects %j', (text) => {
  expect(isFormatConfirmed(text)).toBe(false);
});
