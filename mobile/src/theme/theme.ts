import { palettes, type Palette } from '@giftshop/contract/tokens/palette';
import { controlHeight } from '@giftshop/contract/tokens/scale';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

type Scheme = keyof typeof palettes;
export type Colour = keyof Palette;

/** One subscription to the system's scheme feeds every component. */
export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Palette => palettes[useContext(SchemeContext)];

/** Returns a hook that gives the sheet for the current scheme. Each sheet is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useContext(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}

/** A radius that makes a pill of a control with one line of text, and a rounded box of one with more. */
export const roundEnds = controlHeight.large / 2;

export const hairline = StyleSheet.hairlineWidth;

/** The widest that the centred column grows: for reading and forms, and for grids. */
export const columnWidth = { narrow: 680, wide: 1120 } as const;

export const tones = {
  neutral: { text: 'mutedOnGrey', tint: 'inset' },
  gold: { text: 'goldText', tint: 'goldTint' },
  success: { text: 'success', tint: 'successTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { text: Colour; tint: Colour }>;
export type Tone = keyof typeof tones;
