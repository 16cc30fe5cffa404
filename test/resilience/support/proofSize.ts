export const IS_FULL_SIZE = process.env.PROOF_SIZE === 'full';
export const SEED = Number(process.env.SEED ?? 1);
