import {
  FileUp,
  Gift,
  Globe,
  History,
  LayoutDashboard,
  Users,
  Hammer,
  Package,
  Megaphone,
  MessageCircle,
  Percent,
  Truck,
  Undo2,
} from 'lucide-react';
import type { ConsolePage } from './console-page';

/** In menu order within each group. */
export const pages: ConsolePage[] = [
  {
    path: '/dashboard',
    load: () => import('./dashboard/Dashboard'),
    menu: { label: 'Dashboard', icon: LayoutDashboard, group: 'Work' },
  },
  {
    path: '/orders',
    load: () => import('./orders/Orders'),
    menu: { label: 'Orders', icon: Package, group: 'Work' },
  },
  {
    path: '/production',
    load: () => import('./production/Production'),
    menu: { label: 'Production', icon: Hammer, group: 'Work' },
  },
  {
    path: '/returns',
    load: () => import('./returns/Returns'),
    menu: { label: 'Returns', icon: Undo2, group: 'Work' },
  },
  {
    path: '/support',
    load: () => import('./support/Support'),
    menu: { label: 'Support', icon: MessageCircle, group: 'Work' },
  },
  {
    path: '/products',
    load: () => import('./products/Products'),
    menu: { label: 'Products', icon: Gift, group: 'Shop' },
  },
  {
    path: '/import',
    load: () => import('./import/Import'),
    menu: { label: 'Import and export', icon: FileUp, group: 'Shop' },
  },
  {
    path: '/promotions',
    load: () => import('./promotions/Promotions'),
    menu: { label: 'Promotions', icon: Percent, group: 'Shop' },
  },
  {
    path: '/campaigns',
    load: () => import('./notifications/Campaigns'),
    menu: { label: 'Campaigns', icon: Megaphone, group: 'Shop' },
  },
  {
    path: '/delivery',
    load: () => import('./delivery/Delivery'),
    menu: { label: 'Delivery', icon: Truck, group: 'Settings' },
  },
  { path: '/products/:id/personalization', load: () => import('./personalization/Personalization') },
  {
    path: '/sites',
    load: () => import('./sites/Sites'),
    menu: { label: 'Sites', icon: Globe, group: 'Settings' },
    needsNoSite: true,
  },
  {
    path: '/staff',
    load: () => import('./staff/Staff'),
    menu: { label: 'Staff', icon: Users, group: 'Settings' },
    needsNoSite: true,
  },
  {
    path: '/changes',
    load: () => import('./staff/Changes'),
    menu: { label: 'Changes', icon: History, group: 'Settings' },
  },
];
