export const chatClientFrameSchemas = [] as const;

export type ChatServerFrame = never;
