import type { Challenge, Credentials, Session, SignInMethod } from '@giftshop/contract/account/sign-in';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, http } from '../services/api/client';
import { useGuestPrivacy } from '../store/privacy';
import { startSession } from '../store/session';
import { useSite } from '../store/site';

export const useSignInMethod = () =>
  useQuery({
    queryKey: ['signInMethod'],
    queryFn: ({ signal }) => api.get<SignInMethod>('/auth/method', { signal }),
    meta: { persist: 'always', public: true },
  });

export function useSendCode() {
  const { language } = useSite();
  return useMutation({
    mutationFn: (email: string) => api.post<Challenge>('/auth/code', { email, language }),
  });
}

export function useSignIn(onSignedIn: () => void) {
  const mutation = useMutation({
    async mutationFn(credentials: Credentials) {
      const session = await api.post<Session>('/auth/session', credentials);
      // Before the first request as the account, so that a guest who said no is never recorded.
      if (!useGuestPrivacy.getState().personalizeSuggestions) {
        const headers = { Authorization: `Bearer ${session.token}` };
        await http.patch('/me', { personalizeSuggestions: false }, { headers });
      }
      startSession(session);
    },
  });
  return {
    busy: mutation.isPending,
    error: mutation.error,
    // Given here, the callback is dropped if the shopper has left the screen meanwhile.
    submit: (credentials: Credentials) => mutation.mutate(credentials, { onSuccess: onSignedIn }),
  };
}
