import type { z } from 'zod';

import type { RefusalCode } from './refusals';
import { CANTEEN_ROLES, ROLES, type Role } from './vocabulary';

/** Which roles may call an endpoint. Whose records they may touch is checked by the operation. */
export const ACCESS_ROLES = {
  signedIn: ROLES,
  member: ['student', 'parent', 'staff', 'manager'],
  family: ['student', 'parent', 'staff'],
  guardian: ['parent', 'staff'],
  canteen: CANTEEN_ROLES,
  manager: ['manager'],
} satisfies Record<string, readonly Role[]>;

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` segments are filled from the input field of that name. */
  path: string;
  access: 'public' | keyof typeof ACCESS_ROLES;
  /** One sentence for the API reference. */
  summary: string;
  /** Path parameters, query and body as one object. */
  input: z.ZodType<object, object>;
  /** The JSON body, or the media type of a file or page. */
  output: z.ZodType | string;
  /** Refusals particular to this endpoint. */
  refusals?: readonly RefusalCode[];
  /** The write honours the `Idempotency-Key` header. */
  idempotent?: boolean;
  /** The body is multipart, with at most one file. */
  upload?: { field: string; maxBytes: number };
};

export function defineEndpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}
