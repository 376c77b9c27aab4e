/** Each backdrop runs from its lit colour to its shaded one. */
export const backdrops = {
  pine: { lit: '#35503f', shaded: '#101f18', dark: true },
  wine: { lit: '#6a2830', shaded: '#2a0d11', dark: true },
  midnight: { lit: '#31415f', shaded: '#111827', dark: true },
  cream: { lit: '#f8f1e5', shaded: '#e2d2bb', dark: false },
  blush: { lit: '#f6e5dd', shaded: '#dfbfb3', dark: false },
  sage: { lit: '#e0e6d8', shaded: '#b0bda8', dark: false },
  stone: { lit: '#f3f1ee', shaded: '#d3cec7', dark: false },
  mist: { lit: '#e0e7ec', shaded: '#adbcc9', dark: false },
  clay: { lit: '#e8cfb6', shaded: '#c6a183', dark: false },
} as const;

export type BackdropId = keyof typeof backdrops;
export type Mood = 'festive' | 'everyday';

/** The mood chooses the props. Whether the product hangs, stands or lies among them is up to its shape. */
export type SceneId = `${Mood}-${BackdropId}`;
