export function subscribeToConnection(
  listener: (isConnected: boolean) => void,
): () => void {
  const controller = new AbortController();
  const options = {signal: controller.signal};
  window.addEventListener('online', () => listener(true), options);
  window.addEventListener('offline', () => listener(false), options);
  document.addEventListener(
    'visibilitychange',
    () => {
      if (!document.hidden) {
        listener(navigator.onLine);
      }
    },
    options,
  );
  if (!navigator.onLine) {
    listener(false);
  }
  return () => controller.abort();
}
