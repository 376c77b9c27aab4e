/** A WebSocket under the API's prefix. The app's first message is `{token}`, so no token is ever in a URL. */
export const livePath = '/notifications/live';

/** All that the server says. The content comes over HTTP, so there is one way to catch up. */
export interface LiveSignal {
  type: 'ready' | 'changed' | 'alive';
}

/** How often the server says `alive`. A line that is silent for much longer is dead. */
export const heartbeatMs = 25_000;

/** The close code for a token that is not, or no longer, signed in. */
export const signedOutCode = 4401;
