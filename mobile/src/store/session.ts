import { deviceIdHeader, personalizeHeader } from '@giftshop/contract/http/protocol';
import { newId } from '../services/device/ids';
import { onSecretChangedElsewhere, secrets } from '../services/device/secrets';
import { createPersistedStore } from './persisted';
import { useGuestPrivacy } from './privacy';

interface Session {
  token: string | null;
  userId: string | null;
  /** A guest's secret. */
  deviceId: string;
  /** The id from before sign-in, kept until the server has merged that guest's cart. */
  guestDeviceId: string | null;
  /** Whose drafts the phone holds. It outlasts an expired sign-in. */
  draftOwner: string | null;
}

const guest = (): Session => ({
  token: null,
  userId: null,
  deviceId: newId(),
  guestDeviceId: null,
  draftOwner: null,
});

export const useSession = createPersistedStore('session', guest(), secrets);

// Nothing is stored before the first change, and a new guest's id must outlive this launch.
void useSession.loaded.then(() => useSession.persist.hasHydrated() && useSession.setState({}));

// A tab that missed a sign-in would go on filling a guest's cart that nobody can reach again.
onSecretChangedElsewhere((key) => {
  if (key === useSession.persist.getOptions().name) void useSession.persist.rehydrate();
});

export const useSignedIn = () => useSession((session) => session.token !== null);

export function startSession(account: { token: string; userId: string }): void {
  if (useSession.getState().token) endSession();
  const guestDeviceId = useSession.getState().deviceId;
  const { token, userId } = account;
  useSession.setState({ token, userId, deviceId: newId(), guestDeviceId, draftOwner: userId });
}

export const forgetGuestDevice = () => useSession.setState({ guestDeviceId: null });

export const endSession = () => useSession.setState(guest());

export const expireSession = () => useSession.setState(({ draftOwner }) => ({ ...guest(), draftOwner }));

/** Calls back on sign-out, or when someone else signs in after an expiry. Drafts are kept until then. */
export function onShopperLeft(forget: () => void): () => void {
  return useSession.subscribe((session, previous) => {
    if (previous.draftOwner && session.draftOwner !== previous.draftOwner) forget();
  });
}

/** Calls back as the account leaves, so that a store can drop what it holds of it. */
export function onSessionEnd(forget: () => void): () => void {
  return useSession.subscribe((session, previous) => {
    if (previous.token && session.token !== previous.token) forget();
  });
}

export function credentialHeaders(): Record<string, string> {
  const { token, deviceId } = useSession.getState();
  if (token) return { Authorization: `Bearer ${token}` };
  const { personalizeSuggestions } = useGuestPrivacy.getState();
  return { [deviceIdHeader]: deviceId, ...(!personalizeSuggestions && { [personalizeHeader]: 'off' }) };
}
