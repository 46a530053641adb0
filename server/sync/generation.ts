import { ApiError } from '../api-error';

/** A client that has not yet received a generation sends none, which always passes. */
export function assertGeneration(expected: string, received: string | null | undefined): void {
  if (received && received !== expected) {
    throw new ApiError('generation_mismatch', 'The database was restored from a backup');
  }
}
