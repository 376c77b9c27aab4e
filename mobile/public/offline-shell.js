/* global caches */
// Lets the web build start offline. Only the page itself is kept here: scripts, fonts and pictures never change
// under their names, so the browser's own bounded cache holds them, and the app stores its data itself.
const cacheName = 'giftshop-shell';
const keepShell = () => caches.open(cacheName).then((cache) => cache.add('/'));

globalThis.addEventListener('install', (event) =>
  event.waitUntil(keepShell().then(() => globalThis.skipWaiting())),
);

globalThis.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode !== 'navigate' || /^\/(api|admin)(\/|$)/.test(new URL(request.url).pathname)) return;
  event.respondWith(
    fetch(request).then(
      (response) => {
        event.waitUntil(keepShell());
        return response;
      },
      async () => (await caches.match('/', { cacheName })) ?? Response.error(),
    ),
  );
});
