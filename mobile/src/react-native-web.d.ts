declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** Any HTML or SVG tag, with styles as React Native writes them. */
  export function unstable_createElement(tag: string, props: object): ReactElement;
}
