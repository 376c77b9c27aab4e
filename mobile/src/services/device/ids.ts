import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no global `crypto`, so the random bytes come from the platform. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
