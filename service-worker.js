import {cacheNames, clientsClaim} from 'workbox-core';
import {PrecacheController, PrecacheRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

const PAGE_URL = '/index.html';
const SERVER_PATHS = /^\/(api|legal|ping|health|\.well-known)\b/;
const PAGE_TIMEOUT_MS = 5000;

// Not `precacheAndRoute`, which deletes the previous release's files while open tabs still load them.
const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);

/** The page's Content-Security-Policy follows the server's config, which can change without a release. */
async function refreshPageHeaders() {
  const response = await fetch(PAGE_URL, {
    cache: 'no-store',
    signal: AbortSignal.timeout(PAGE_TIMEOUT_MS),
  });
  const cachedResponse = await precache.matchPrecache(PAGE_URL);
  // Another release's page names files that this worker has not cached.
  if ((await response.clone().text()) === (await cachedResponse?.text())) {
    const cache = await caches.open(cacheNames.precache);
    await cache.put(precache.getCacheKeyForURL(PAGE_URL), response);
  }
}

async function deleteUnusedReleases(event) {
  const tabs = await self.clients.matchAll();
  const {installing, waiting} = self.registration;
  // A newer worker downloads into the same cache.
  if (tabs.length === 0 && !installing && !waiting) {
    await precache.activate(event);
  }
}

async function openScreen(path) {
  const [client] = await self.clients.matchAll({type: 'window'});
  if (client) {
    client.postMessage({type: 'notification-press', path});
    await client.focus();
  } else {
    await self.clients.openWindow(path);
  }
}

self.addEventListener('install', event => precache.install(event));
self.skipWaiting();
clientsClaim();

const getCachedPage = precache.createHandlerBoundToURL(PAGE_URL);
// Without a directory index, `/` reaches the navigation route like any other screen.
registerRoute(new PrecacheRoute(precache, {directoryIndex: null}));
registerRoute(
  new NavigationRoute(
    options => {
      const {event} = options;
      event.waitUntil(
        Promise.allSettled([refreshPageHeaders(), deleteUnusedReleases(event)]),
      );
      return getCachedPage(options);
    },
    {denylist: [SERVER_PATHS]},
  ),
);
// The files of an earlier release.
registerRoute(
  /\/assets\//,
  async ({request}) => (await caches.match(request)) ?? fetch(request),
);

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.path));
});
