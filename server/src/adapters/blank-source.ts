/** The raster layers of a product picture, as encoded square images. The vector art goes between them. */
export interface BlankLayers {
  /** Opaque. */
  base: Buffer;
  lighting: Buffer | null;
}

/** Blanks that are drawn rather than uploaded. Answers null for a key that it does not know. */
export type BlankSource = (key: string, sizePx: number) => Promise<BlankLayers | null>;
