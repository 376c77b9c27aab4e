import { heartbeatMs, livePath, signedOutCode, type LiveSignal } from '@giftshop/contract/notifications/live';
import { AppState } from 'react-native';
import { apiUrl } from '../../config/server';
import { push } from '../device/push/push';

const longestPauseMs = 30_000;

/** Calls back whenever the inbox may have changed, which includes every time that it connects. Answers how to stop. */
export function listenForChanges(onChange: () => void): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connectIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(connect, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function connect() {
    hangUp();
    const line = (socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + livePath));
    const expectSignal = () => connectIn(2.5 * heartbeatMs);
    expectSignal();
    line.onopen = async () => line.send(JSON.stringify({ token: await push.getToken() }));
    line.onmessage = ({ data }) => {
      failures = 0;
      expectSignal();
      if ((JSON.parse(data) as LiveSignal).type !== 'alive') onChange();
    };
    line.onclose = ({ code }) => {
      // The fetch then meets the 401 that signs the app out.
      if (code === signedOutCode) onChange();
      // Spread out, so that a restarted server is not met by every app at once.
      connectIn(Math.min(longestPauseMs, 1000 * 2 ** failures++) * (0.5 + Math.random()));
    };
  }

  connect();
  // A suspended app's connection dies without a word.
  const waking = AppState.addEventListener('change', (state) => state === 'active' && connect());
  return () => {
    waking.remove();
    hangUp();
  };
}
