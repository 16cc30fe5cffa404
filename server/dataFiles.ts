import { join } from 'node:path';

// A data directory and a backup have the same layout.

export function getDatabaseFile(directory: string): string {
  return join(directory, 'forschett.db');
}

export function getPhotoDirectory(directory: string): string {
  return join(directory, 'photos');
}
