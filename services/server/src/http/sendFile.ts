import type { Response } from 'express';

/** Sends a stored file with Range support. Express passes a failure to the error handler. */
export function sendFile(response: Response, filePath: string): void {
  // The data directory may lie under a dot directory, which Express refuses by default.
  response.sendFile(filePath, { dotfiles: 'allow', cacheControl: false });
}
