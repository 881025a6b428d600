/** For a request whose error is shown in place, or needs no attention. */
export function ignoreError(): void {}
