import type { PhotoFile, PickedPhoto, PickResult } from './pickedPhoto';

function describe(file: File): PickedPhoto {
  const uri = URL.createObjectURL(file);
  async function measure() {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  }
  const read = async () => new Uint8Array(await file.arrayBuffer());
  return { uri, mimeType: file.type, bytes: file.size, measure, read };
}

/** A browser has no photo permission to ask for. It refuses by not letting the page open its file picker. */
export function pickPhoto(): Promise<PickResult> {
  // Safari converts HEIC by itself when only these types are accepted.
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<PickResult>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ? describe(input.files[0]) : 'cancelled');
    input.oncancel = () => resolve('cancelled');
    try {
      input.showPicker();
    } catch {
      resolve('denied');
    }
  }).finally(() => input.remove());
}

/** A page cannot open the browser's settings. */
export const openPhotoSettings = async (): Promise<boolean> => false;

export const formPartOf = async ({ uri }: PhotoFile): Promise<Blob> => (await fetch(uri)).blob();
