export const alertConfigShape = {};
