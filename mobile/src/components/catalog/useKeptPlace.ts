import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { Block } from './blocks';

/** Gives the props that keep the gifts in sight still while rows above them change their height. */
export type KeepPlace = (
  list: RefObject<FlashListRef<Block> | null>,
  blocks: Block[],
  columns: number,
) => Partial<FlashListProps<Block>>;

/** On a phone, FlashList does so by default. */
export const useKeptPlace: KeepPlace = () => ({});
