/** Works out an image for a picture of this many pixels, and answers the SVG element that shows it. */
type Raster = (sizePx: number) => Promise<string>;

let planned: Raster[] = [];

/** Stands in a drawing for an image whose cost depends on the size of the picture. Only for use within `withRasters`. */
export const raster = (make: Raster) => `<?raster ${planned.push(make) - 1}?>`;

/** The layers that `draw` makes, with their images worked out. As it cannot wait, no other drawing runs meanwhile. */
export async function withRasters(sizePx: number, draw: () => string[]): Promise<string[]> {
  planned = [];
  const layers = draw();
  const images = await Promise.all(planned.map((make) => make(sizePx)));
  return layers.map((layer) =>
    layer.replace(/<\?raster (\d+)\?>/g, (_, index) => images[Number(index)] ?? ''),
  );
}
