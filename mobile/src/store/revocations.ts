import { secrets } from '../services/device/secrets';
import { createPersistedStore } from './persisted';

/** Tokens that have signed out on this phone and that the server has yet to hear of. */
export const useRevocations = createPersistedStore('revocations', { tokens: [] as string[] }, secrets);
