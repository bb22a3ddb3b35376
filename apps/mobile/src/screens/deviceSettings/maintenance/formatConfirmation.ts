import { FORMAT_CONFIRMATION } from '@tiltwatch/contracts';

/** Ignores letter case, character width and spaces. */
export function isFormatConfirmed(text: string): boolean {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase() === FORMAT_CONFIRMATION;
}
