/** Makes the web app start offline. Only the production build has a service worker. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) {
    return;
  }
  // Precaching starts after the first screen's own downloads.
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  });
}
