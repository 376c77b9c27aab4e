import { heartbeatMs, signedOutCode, type LiveSignal } from '@giftshop/contract/notifications/live';
import type { WebSocket } from 'ws';
import type { Shopper } from '../../../shop/caller';
import { repeat } from '../../../shop/repeat';
import { perShop, type Shop } from '../../../shop/shop';
import { currentPosition, endedSessions, signalsSince, type Position } from './repository';

const signalPollMs = 150;
const sessionPollMs = 2000;
const maxLinesPerShopper = 10;

interface Line {
  socket: WebSocket;
  sessionId: string;
  answeredPing: boolean;
}

const hubOf = perShop(() => ({
  linesByUser: new Map<string, Set<Line>>(),
  /** Unset while nobody listens, so that an idle process asks nothing. */
  position: undefined as Position | undefined,
}));

const allLines = (shop: Shop) => [...hubOf(shop).linesByUser.values()].flatMap((lines) => [...lines]);

const say = ({ socket }: Line, type: LiveSignal['type']) => socket.send(JSON.stringify({ type }));

/** The app fetches its inbox on `ready`, and hears of every change from then on. */
export async function openLine(shop: Shop, socket: WebSocket, { userId, sessionId }: Shopper): Promise<void> {
  const hub = hubOf(shop);
  const position = hub.position ?? (await currentPosition(shop.db, shop.clock.now()));
  if (socket.readyState !== socket.OPEN) return;
  hub.position ??= position;

  const line: Line = { socket, sessionId, answeredPing: true };
  const lines = hub.linesByUser.get(userId) ?? new Set();
  hub.linesByUser.set(userId, lines.add(line));
  if (lines.size > maxLinesPerShopper) [...lines][0]?.socket.terminate();
  socket.on('pong', () => (line.answeredPing = true));
  socket.on('close', () => {
    lines.delete(line);
    if (lines.size === 0) hub.linesByUser.delete(userId);
  });
  say(line, 'ready');
}

async function passOnSignals(shop: Shop) {
  const hub = hubOf(shop);
  if (hub.linesByUser.size === 0) hub.position = undefined;
  if (!hub.position) return;
  const { position, userIds } = await signalsSince(shop.db, hub.position, shop.clock.now());
  hub.position = position;
  for (const userId of userIds) hub.linesByUser.get(userId)?.forEach((line) => say(line, 'changed'));
}

async function closeSignedOut(shop: Shop) {
  const lines = allLines(shop);
  if (lines.length === 0) return;
  const ended = await endedSessions(
    shop.db,
    lines.map(({ sessionId }) => sessionId),
    shop.clock.now(),
  );
  for (const { socket, sessionId } of lines) if (ended.has(sessionId)) socket.close(signedOutCode);
}

async function beat(shop: Shop) {
  for (const line of allLines(shop)) {
    if (!line.answeredPing) line.socket.terminate();
    line.answeredPing = false;
    line.socket.ping();
    // Scripts never see a ping.
    say(line, 'alive');
  }
}

/** Each process reads the signals for itself, so it does not matter which one an app is connected to. */
export function startHub(shop: Shop): () => Promise<void> {
  const stops = [
    repeat(shop, signalPollMs, () => passOnSignals(shop)),
    repeat(shop, sessionPollMs, () => closeSignedOut(shop)),
    repeat(shop, heartbeatMs, () => beat(shop)),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
