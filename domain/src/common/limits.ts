// Apart from the schemas, so that the app's first screen can use them without loading zod.
export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_SEARCH_LENGTH = 100;
