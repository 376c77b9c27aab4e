import type { User, UserChange } from '@giftshop/contract/account/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api/client';
import { revokeSignedOutTokens } from '../services/api/revocations';
import { keepAnswer } from '../services/cache/keepAnswer';
import { queryClient } from '../services/cache/queryClient';
import { useGuestPrivacy } from '../store/privacy';
import { useRevocations } from '../store/revocations';
import { endSession, useSession, useSignedIn } from '../store/session';
import { useSite } from '../store/site';
import { toastError } from './errors';
import { useOnline, useResending } from './network';

export const meKey = ['me'];

export const useMe = () =>
  useQuery({
    queryKey: meKey,
    queryFn: ({ signal }) => api.get<User>('/me', { signal }),
    enabled: useSignedIn(),
    meta: { persist: 'always' },
  });

export async function changeMe(change: UserChange): Promise<User> {
  const user = await api.patch<User>('/me', change);
  await keepAnswer(meKey, user);
  return user;
}

/** Changes take turns, so that the last answer is the last choice. */
const useChangeMe = () => useMutation({ mutationFn: changeMe, scope: { id: 'me' } });

async function chooseAsGuest(personalizeSuggestions: boolean): Promise<void> {
  useGuestPrivacy.setState({ personalizeSuggestions });
  // The choice holds even where the history cannot be cleared just now; it is then no longer read.
  if (!personalizeSuggestions) await api.delete('/events').catch(() => undefined);
}

/** The privacy switch, for guests and accounts alike. `value` is undefined until the profile has loaded. */
export function useSuggestionsChoice() {
  const signedIn = useSignedIn();
  const ofAccount = useMe().data?.personalizeSuggestions;
  const ofGuest = useGuestPrivacy((privacy) => privacy.personalizeSuggestions);
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'me' },
    async mutationFn(personalizeSuggestions: boolean) {
      await (signedIn ? changeMe({ personalizeSuggestions }) : chooseAsGuest(personalizeSuggestions));
      void queryClient.invalidateQueries({ queryKey: ['suggestions'] });
    },
    onError: toastError,
  });
  return { value: isPending ? variables : signedIn ? ofAccount : ofGuest, change: mutate };
}

/** Takes effect on the phone at once. The server is told now or when it can next be reached. */
export function signOut(): void {
  const { token } = useSession.getState();
  if (token) useRevocations.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  endSession();
}

export const useDeleteAccount = () =>
  useMutation({
    async mutationFn() {
      await api.delete('/account');
      endSession();
    },
  });

/** Tells the server what it has missed: sign-outs, and which site the account now shops on. */
export function useAccountUpkeep(): void {
  const online = useOnline();
  const siteId = useSite().id;
  const me = useMe().data;
  const { mutate } = useChangeMe();
  const hasSignOuts = useRevocations(({ tokens }) => tokens.length > 0);
  const onOtherSite = me !== undefined && me.siteId !== siteId;
  useResending(revokeSignedOutTokens, hasSignOuts);
  useEffect(() => {
    if (online && onOtherSite) mutate({ siteId });
  }, [online, onOtherSite, siteId, mutate]);
}
