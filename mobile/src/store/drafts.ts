import { create } from 'zustand';
import { useSession } from './session';

const useDrafts = create<{ author: string | null; drafts: Record<string, object | undefined> }>(() => ({
  author: null,
  drafts: {},
}));

useSession.subscribe(({ userId }) => {
  if (userId && userId !== useDrafts.getState().author) useDrafts.setState({ author: userId, drafts: {} });
});

/** What an account has typed and not sent. It outlives going back and an expired sign-in, but never meets another account. */
export function useDraft<Draft extends object>(key: string, blank: Draft) {
  const draft = (useDrafts(({ drafts }) => drafts[key]) ?? blank) as Draft;
  const store = (next: (current: object) => object | undefined) =>
    useDrafts.setState(({ author, drafts }) => ({
      author: useSession.getState().userId ?? author,
      drafts: { ...drafts, [key]: next(drafts[key] ?? blank) },
    }));
  return {
    draft,
    edit: (change: Partial<Draft>) => store((current) => ({ ...current, ...change })),
    discard: () => store(() => undefined),
  };
}
