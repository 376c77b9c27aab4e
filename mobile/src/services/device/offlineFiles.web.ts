export function keepFilesForOffline(): void {
  if (__DEV__) return;
  // Without a service worker (a private window, plain HTTP) the app works as before, but cannot start offline.
  navigator.serviceWorker?.register('/offline-shell.js').catch(() => undefined);
}
