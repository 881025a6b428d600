// Imported by the service worker that Workbox generates.

async function openTournament(tournamentId) {
  const [client] = await self.clients.matchAll({type: 'window'});
  if (client) {
    client.postMessage({type: 'notification-press', tournamentId});
    await client.focus();
  } else {
    await self.clients.openWindow(`/tournaments/${tournamentId}`);
  }
}

// Activation deletes the previous release's files, which another open tab may still need.
async function activateForSoleWindow() {
  const windows = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (windows.length === 1) {
    await self.skipWaiting();
  }
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openTournament(event.notification.data.tournamentId));
});

self.addEventListener('message', event => {
  if (event.data?.type === 'activate-update') {
    event.waitUntil(activateForSoleWindow());
  }
});
