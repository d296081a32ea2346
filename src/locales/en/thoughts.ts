export const thoughts = {};
