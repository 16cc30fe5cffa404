import { z } from 'zod';

const FULL_TEST_TIMEOUT_MS = 600_000;

export const IS_FULL_SIZE = process.env.PROOF_SIZE === 'full';
export const SEED = z.coerce.number().int().min(0).default(1).parse(process.env.SEED);

if (IS_FULL_SIZE) jest.setTimeout(FULL_TEST_TIMEOUT_MS);
