import type { DesignDraft } from '@giftshop/contract/support/schemas';
import { create } from 'zustand';
import { onShopperLeft } from './session';

/** Carries the product form to a new thread. Route params would show a name in the address bar. */
export const useDesignDraft = create<{ design: DesignDraft | null }>(() => ({ design: null }));

onShopperLeft(() => useDesignDraft.setState({ design: null }));

export const attachDesignDraft = (design: DesignDraft) => useDesignDraft.setState({ design });
