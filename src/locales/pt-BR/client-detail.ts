import type { clientDetail as english } from '../en/client-detail';

export const clientDetail: typeof english = {};
