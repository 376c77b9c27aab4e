import type { StaffSession } from '@giftshop/contract/staff/schemas';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface ConsoleState {
  session: StaffSession | null;
  siteId: string | null;
}

export const useConsoleStore = create<ConsoleState>()(
  persist((): ConsoleState => ({ session: null, siteId: null }), { name: 'giftshop-console' }),
);
