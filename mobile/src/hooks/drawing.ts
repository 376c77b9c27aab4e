import type { Design } from '@giftshop/contract/personalization/design';
import { prepareDesign, type Supplies } from '@giftshop/contract/personalization/engine/draw';
import { needsOf } from '@giftshop/contract/personalization/needs';
import type { DesignValues } from '@giftshop/contract/personalization/values';
import { useId, useMemo } from 'react';
import { useMotifs, useTypefaces } from './personalization';

/** A prefix for the ids inside one drawing, since a web page shares them among all of its drawings. */
export const useDrawingId = () => `art${useId().replace(/\W/g, '')}`;

/** Loads the fonts and motifs that a design needs and draws it. Until it is `complete`, parts are missing. */
export function useDrawing(design: Design | undefined, values: DesignValues, photos?: Supplies['photos']) {
  const idPrefix = useDrawingId();
  const needs = useMemo(() => design && needsOf(design, values), [design, values]);
  const fonts = useTypefaces(needs?.fonts ?? []);
  const { motifs, loaded } = useMotifs(needs?.motifIds ?? []);
  const draw = useMemo(
    () => prepareDesign(design ?? { areas: [] }, { fonts, motifs, photos, idPrefix }),
    [design, fonts, motifs, photos, idPrefix],
  );
  const shapes = useMemo(() => draw(values), [draw, values]);
  return { shapes, draw, fonts, complete: !!needs && loaded && needs.fonts.every((name) => fonts[name]) };
}
