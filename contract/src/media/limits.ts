export const maxPhotoBytes = 15 * 1024 * 1024;
export const maxPhotoMegapixels = 64;
