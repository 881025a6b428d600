export const socketConfigShape = {};
