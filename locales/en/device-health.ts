export const deviceHealth = {};
