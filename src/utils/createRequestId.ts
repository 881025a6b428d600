/** An idempotency key. It grants no access, so Math.random is enough. */
export function createRequestId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2);
}
