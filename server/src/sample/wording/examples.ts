import type { Wearer } from '../range/dedications';
import { phrase, type Dialect, type Phrase } from './phrase';

const list = (names: string) => names.split(', ');

/** The names that catalogue pictures show. */
export const exampleNames: Record<Dialect, Record<Wearer, string[]>> = {
  us: {
    woman: list(
      'Olivia, Emma, Sofia, Harper, Maya, Grace, Camila, Avery, Naomi, Hannah, Priya, Claire, Elena, Jasmine, Lauren, Zoe, Natalie',
    ),
    man: list('James, Ethan, Mateo, Henry, Marcus, Daniel, Owen, Andre, Lucas, Ryan, Samuel, Caleb, Diego'),
    child: list('Noah, Ava, Liam, Mia, Theo, Ellie, Mason, Nora, Leo, Aria, Wyatt, Lucy, Ezra'),
    baby: list('Hazel, Oliver, Ivy, Asher, Luna, Miles, Willow, Levi, Isla, Jude, Sadie'),
    couple: list('Mia & Jack, Ava & Leo, Sam & Alex, Zoe & Eli, Ana & Luis, Kate & Ben, Joy & Max'),
    family: list('The Millers, The Parkers, The Garcias, The Nguyens, The Carters, The Patels, The Reeds'),
    pet: list('Biscuit, Luna, Cooper, Milo, Bailey, Pepper, Daisy, Teddy, Maple'),
  },
  gb: {
    woman: list(
      'Amelia, Sophie, Freya, Charlotte, Isla, Imogen, Aisha, Phoebe, Niamh, Eleanor, Alice, Megan, Anika, Harriet, Chloe, Lucy, Erin',
    ),
    man: list(
      'Oliver, George, Harry, Thomas, Callum, Arjun, William, Rhys, Edward, Jack, Omar, Lewis, Angus',
    ),
    child: list('Archie, Poppy, Alfie, Evie, Oscar, Matilda, Freddie, Rosie, Arlo, Maisie, Finn, Zara, Toby'),
    baby: list('Florence, Arthur, Elsie, Teddy, Ada, Hugo, Margot, Albie, Ivy, Rory, Mabel'),
    couple: list('Amy & Tom, Eve & Joe, Sam & Alex, Isla & Ben, Kate & Raj, Mia & Ed, Jo & Will'),
    family: list('The Taylors, The Wilsons, The Khans, The Davies, The Walkers, The Murphys, The Clarkes'),
    pet: list('Biscuit, Bella, Monty, Milo, Bramble, Pickle, Nala, Alfie, Willow'),
  },
  de: {
    woman: list(
      'Hannah, Sophie, Lena, Marie, Johanna, Clara, Elif, Katharina, Laura, Julia, Amelie, Nina, Franzi, Sarah, Leonie, Anna, Jana',
    ),
    man: list(
      'Lukas, Jonas, Felix, Jürgen, Tobias, Moritz, Emre, Florian, Jan, Björn, Stefan, David, Niklas',
    ),
    child: list('Emil, Mia, Paul, Lotta, Finn, Ida, Anton, Frieda, Ben, Lina, Theo, Greta, Jakob'),
    baby: list('Emilia, Matteo, Ella, Oskar, Mila, Henri, Leni, Noah, Alma, Karl, Romy'),
    couple: list('Mia & Jan, Lea & Tim, Eva & Max, Ina & Ben, Anna & Tom, Kim & Alex, Pia & Nils'),
    family: list('Die Müllers, Die Webers, Die Fischers, Die Beckers, Die Kayas, Die Wagners, Die Königs'),
    pet: list('Balu, Luna, Krümel, Nala, Bruno, Minka, Keks, Lotte, Flocke'),
  },
};

/** Listed rather than combined, so that none spells something unfortunate. */
export const exampleInitials = list('EM, JR, LK, AMR, CW, MB, JLK, SR, TH, EJW, RL, KMB, OW, CLM, AL');

export const exampleMessages: Phrase[] = [
  phrase('You make every day brighter', 'Mit dir ist jeder Tag schöner'),
  phrase('With love, today and always', 'In Liebe, heute und immer'),
  phrase('So glad the world has you in it', 'Wie schön, dass es dich gibt'),
  phrase('Near or far, always in my heart', 'Ob nah, ob fern, immer im Herzen'),
  phrase('Loved more than words can say', 'Mehr geliebt, als Worte sagen'),
];

export const festiveMessages: Phrase[] = [
  phrase('May your days be merry and bright', 'Frohe Tage voller Licht und Wärme'),
  phrase('Warm wishes and all our love', 'Warme Wünsche und alles Liebe'),
  phrase('Christmas is better with you', 'Mit dir ist Weihnachten am schönsten'),
  phrase('Peace, love and a little magic', 'Frieden, Liebe und ein wenig Zauber'),
];
