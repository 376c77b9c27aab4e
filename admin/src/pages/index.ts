import { Truck } from 'lucide-react';
import type { ConsolePage } from './console-page';

/** In menu order within each group. */
export const pages: ConsolePage[] = [
  {
    path: '/delivery',
    load: () => import('./delivery/Delivery'),
    menu: { label: 'Delivery', icon: Truck, group: 'Settings' },
  },
  { path: '/products/:id/personalization', load: () => import('./personalization/Personalization') },
];
