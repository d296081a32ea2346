import type { invitations as english } from '../en/invitations';

export const invitations: typeof english = {};
