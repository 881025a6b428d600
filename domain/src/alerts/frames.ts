export const alertClientFrameSchemas = [] as const;

export type AlertServerFrame = never;
