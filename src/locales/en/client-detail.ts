export const clientDetail = {};
