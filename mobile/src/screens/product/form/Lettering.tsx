import { letterBox, letterMonogram } from '@giftshop/contract/personalization/engine/lettering';
import type { Shape } from '@giftshop/contract/personalization/engine/shapes';
import type { FontName } from '@giftshop/contract/personalization/options';
import { memo } from 'react';
import { Drawing } from '../../../components/personalization/Drawing';
import { useTypefaces } from '../../../hooks/personalization';
import { useColors, type Colour } from '../../../theme/theme';

interface Props {
  text: string;
  font: FontName;
  monogram?: boolean;
  color?: Colour;
  width: number;
  height: number;
}

/** A line of text in one of the workshop's fonts, from the same outlines as on the product. */
export const Lettering = memo(function Lettering({
  text,
  font,
  monogram,
  color = 'ink',
  width,
  height,
}: Props) {
  const fonts = useTypefaces([font]);
  const fill = useColors()[color];
  const typeface = fonts[font];
  const box = { x: 0, y: 0, width, height };
  const shapes: Shape[] = [];
  if (typeface) {
    const pen = { typeface, emoji: fonts['Noto Emoji'], tracking: 0 };
    const size = height * (typeface.joins ? 0.72 : 0.58);
    const { d } = (monogram ? letterMonogram : letterBox)(
      pen,
      text,
      { ...box, size },
      { ...box, shape: 'rect' },
    );
    if (d) shapes.push({ tag: 'path', attributes: { d, fill } });
  }
  return <Drawing shapes={shapes} view={box} style={{ width, height, maxWidth: '100%' }} />;
});
