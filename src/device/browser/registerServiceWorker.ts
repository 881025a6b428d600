/** Switches to a release that an earlier visit downloaded. At start-up a reload loses no input. */
async function activatePendingUpdate(
  container: ServiceWorkerContainer,
): Promise<void> {
  const registration = await container.getRegistration();
  if (registration?.waiting) {
    container.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({type: 'activate-update'});
  }
}

/** Makes the web app start offline. Only the production build has a service worker. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) {
    return;
  }
  activatePendingUpdate(navigator.serviceWorker).catch(console.warn);
  // Precaching starts after the first screen's own downloads.
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  });
}
