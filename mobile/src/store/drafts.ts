import { create } from 'zustand';
import { onShopperLeft } from './session';

const useDrafts = create<Record<string, object | undefined>>(() => ({}));

onShopperLeft(() => useDrafts.setState({}, true));

/** What was typed and not sent. It outlives going back and an expired sign-in, but never meets another account. */
export function useDraft<Draft extends object>(key: string, blank: Draft) {
  return {
    draft: (useDrafts((drafts) => drafts[key]) ?? blank) as Draft,
    edit: (change: Partial<Draft>) =>
      useDrafts.setState((drafts) => ({ [key]: { ...(drafts[key] ?? blank), ...change } })),
    discard: () => useDrafts.setState({ [key]: undefined }),
  };
}
