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

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openTournament(event.notification.data.tournamentId));
});
