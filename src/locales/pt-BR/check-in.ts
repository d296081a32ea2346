import type { checkIn as english } from '../en/check-in';

export const checkIn: typeof english = {};
