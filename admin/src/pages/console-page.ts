import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const menuGroups = ['Work', 'Shop', 'Settings'] as const;

export interface ConsolePage {
  path: string;
  load(): Promise<{ default: ComponentType }>;
  /** Absent for a page that is reached from another. */
  menu?: { label: string; icon: LucideIcon; group: (typeof menuGroups)[number] };
  /** The page also shows while the shop has no site yet. */
  needsNoSite?: boolean;
}
