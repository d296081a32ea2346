import type { thoughts as english } from '../en/thoughts';

export const thoughts: typeof english = {};
