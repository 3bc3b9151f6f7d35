export const tagManager = {};
