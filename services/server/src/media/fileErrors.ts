import { ApiError } from '../http/apiError';

export function rethrowWriteError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOSPC') throw error;
  throw new ApiError('storage_full', 'The disk of TILTWATCH_DATA_DIR is full.');
}

export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
