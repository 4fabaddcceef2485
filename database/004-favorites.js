export const favorites = [];
