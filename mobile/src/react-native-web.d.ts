// The package's index would bring all of its components into the first download.
declare module 'react-native-web/dist/exports/createElement' {
  import type { ReactElement } from 'react';

  /** Any HTML or SVG tag, with styles as React Native writes them. */
  export default function createElement(tag: string, props: object): ReactElement;
}
