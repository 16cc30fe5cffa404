import type { Response } from 'express';

import { Refusal } from '@contract/refusals';

// Uploads are held in memory, up to 10 MB each.
const MAX_UPLOADS = 12;
const MAX_UPLOADS_PER_PERSON = 4;

export type UploadLimit = (callerId: string, response: Response) => void;

/** Returns a function that reserves a slot until the response closes, or refuses. */
export function createUploadLimit(): UploadLimit {
  const uploaderIds: string[] = [];
  return (callerId, response) => {
    const ownCount = uploaderIds.filter((id) => id === callerId).length;
    if (uploaderIds.length >= MAX_UPLOADS || ownCount >= MAX_UPLOADS_PER_PERSON) throw new Refusal('too_many_attempts');
    uploaderIds.push(callerId);
    response.once('close', () => uploaderIds.splice(uploaderIds.indexOf(callerId), 1));
  };
}
