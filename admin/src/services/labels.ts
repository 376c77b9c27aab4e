/** `mothersDay` reads "Mothers day". */
export const labelOf = (key: string) =>
  key
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

export const optionsOf = (keys: readonly string[]) => keys.map((value) => ({ value, label: labelOf(value) }));
