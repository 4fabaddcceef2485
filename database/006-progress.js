export const progress = [];
