/** Common in the sites' countries. Whoever searches for one wants a gift with a name, so "Olivia" is no slip for "olive". */
export const firstNames = `
  aaron abigail adam aiden alex alexander alfie alice amelia amy andrea andrew anna archie aria arthur ava bella ben
  benjamin camila carl caroline charles charlie charlotte chloe christina christine christopher claire
  clara daniel david dylan edward eleanor elena eli elias elijah elizabeth ella ellie elsie emil emilia emily emma eric
  ethan eva evelyn evie felix finn florence frank freddie freya frieda george georgia grace greta hannah harper harry
  henry ida isaac isabella isla jack jacob jake james jane jennifer jessica john jonas joseph josh joshua julia karen
  karl kate katie lara laura lena leni leon levi liam lina linda lisa logan louis lucas lucy luisa lukas luke luna
  maja maria marie mark martin mason matilda matteo matthew maya megan mia michael mila millie molly nick noah nora
  oliver olivia oscar owen paul paula peter phoebe rachel richard robert rosie ryan sam samuel sandra sara sarah
  scarlett sebastian sienna simon sofia sophia sophie stella susan theo theodore thomas tim tom william zoe`
  .trim()
  .split(/\s+/)
  .join();

/** Each of the endings on each number from `least` to `most`, parted by commas. */
export const numbered = (least: number, most: number, endings: string[]) =>
  Array.from({ length: most - least + 1 }, (_, index) =>
    endings.map((ending) => `${least + index}${ending}`),
  ).join();
