import { useRevocations } from '../../store/revocations';
import { http } from './client';

/** Goes around `api`, which would send the present shopper's token and take a 401 for the end of their sign-in. */
export async function revokeSignedOutTokens(): Promise<void> {
  for (const token of useRevocations.getState().tokens) {
    try {
      await http.delete('/auth/session', {
        headers: { Authorization: `Bearer ${token}` },
        validateStatus: (status) => status === 204 || status === 401,
      });
    } catch {
      // The token stays listed for the next try.
      return;
    }
    useRevocations.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
  }
}
