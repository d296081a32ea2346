import type { dataExport as english } from '../en/data-export';

export const dataExport: typeof english = {};
