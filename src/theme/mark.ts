/** The Forschett mark in a 100 × 100 box: a fork with a leaf on its handle. */
export const FORK_PATH =
  'M31 15a3.2 3.2 0 0 1 6.4 0v18a2.7 2.7 0 0 0 5.4 0V15a3.2 3.2 0 0 1 6.4 0v18a2.7 2.7 0 0 0 5.4 0V15a3.2 3.2 0 0 1 6.4 0v23c0 7-4.5 12.5-11 14.3L51 84a5 5 0 0 1-10 0l1-31.7C35.5 50.5 31 45 31 38z';
export const LEAF_PATH = 'M55 76c-1-14 7-23 22-23 1 14-7 23-22 23z';
