import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

/** Gives the props that let a browser's keyboard move through a recycling list. */
export type ListKeys = <Item>(list: RefObject<FlashListRef<Item> | null>) => Partial<FlashListProps<Item>>;

export const useListKeys: ListKeys = () => ({});
