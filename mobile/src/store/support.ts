import type { DesignDraft } from '@giftshop/contract/support/schemas';
import { create } from 'zustand';

/** Carries the product form to a new thread. Route params would show a name in the address bar. */
export const useDesignDraft = create<{ design: DesignDraft | null }>(() => ({ design: null }));

export const attachDesignDraft = (design: DesignDraft) => useDesignDraft.setState({ design });
