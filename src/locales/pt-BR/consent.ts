import type { consent as english } from '../en/consent';

export const consent: typeof english = {};
