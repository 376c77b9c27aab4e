import { maskPath } from '@giftshop/contract/personalization/engine/masks';
import { drawMotif, withInk } from '@giftshop/contract/personalization/engine/paint';
import { inkOf } from '@giftshop/contract/personalization/inks';
import { motifFamilies } from '@giftshop/contract/personalization/plain-design';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import { motifIdOf } from '@giftshop/contract/personalization/template';
import { memo } from 'react';
import { Drawing } from './Drawing';
import { useDrawingId } from '../../hooks/drawing';
import { useMotifs } from '../../hooks/personalization';
import { useColors } from '../../theme/theme';

const square = { x: 0, y: 0, width: 100, height: 100 };
const disc = maskPath('ellipse', { ...square, width: 96, height: 96 });

interface Props {
  type: FieldType;
  option: string;
  size: number;
}

/** An option's flower, stone, sign or charm, or a swatch of its ink. */
export const OptionArt = memo(function OptionArt({ type, option, size }: Props) {
  const colors = useColors();
  const id = useDrawingId();
  const family = motifFamilies[type];
  const motifId = family && motifIdOf(`${family}-{option}`, { option });
  const motif = useMotifs(motifId ? [motifId] : []).motifs[motifId ?? ''];
  const ink = motifId ? null : inkOf(option);
  const shapes = motif
    ? [drawMotif(motif, square, colors.ink, id)]
    : ink
      ? withInk(ink, square, id, (fill) => [
          {
            tag: 'path',
            attributes: { d: disc, fill, stroke: colors.border, strokeWidth: 3 },
          },
        ])
      : [];
  return <Drawing shapes={shapes} view={square} style={{ width: size, height: size }} />;
});
