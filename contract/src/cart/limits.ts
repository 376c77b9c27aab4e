export const maxQuantity = 10;
export const maxCartLines = 50;
export const maxChangesPerRequest = 50;
