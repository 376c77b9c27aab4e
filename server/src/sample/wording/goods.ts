import type { FinishId } from '../blanks/finishes';
import type { ShapeId } from '../blanks/shapes';
import type { Season } from '../range/dedications';
import { phrase, type Phrase } from './phrase';

type Words = [english: string, german: string];

interface GoodWording {
  names: Record<Season, Phrase>;
  /** Material, size and care. */
  details: Phrase;
}

/** A `*` marks where "Christmas" goes in the Christmas range. German gives its compound after a slash. */
function wording(english: string, german: string, ...details: Words): GoodWording {
  const [plain = german, compound = plain] = german.split('/');
  return {
    names: {
      everyday: phrase(english.replace('*', ''), plain),
      festive: phrase(english.replace('*', 'Christmas '), compound),
    },
    details: phrase(...details),
  };
}

const ceramic = (size: string, inches: string): Words => [
  `Glazed ceramic hanging decoration on a satin ribbon, {${size} cm|${inches} in} across. Wipe clean.`,
  `Anhänger aus glasierter Keramik mit Satinband, ${size} cm breit. Feucht abwischen.`,
];
const stocking = (english: string, german: string): Words => [
  `${english}, with a hanging loop for the {mantelpiece|mantel}. {46 cm|18 in} long. Hand wash cold.`,
  `${german}, mit Schlaufe zum Aufhängen am Kamin. 46 cm lang. Kalte Handwäsche.`,
];
const steel = (english: string, german: string): Words => [
  `Polished stainless steel {jewellery|jewelry}: ${english}. Keep dry and buff with a soft cloth.`,
  `Schmuck aus poliertem Edelstahl: ${german}. Trocken lagern und mit einem weichen Tuch pflegen.`,
];
const washable = (english: string, german: string): Words => [
  `${english}. Machine wash {at 30 °C|cold}, inside out.`,
  `${german}. Auf links bei 30 °C waschen.`,
];

// prettier-ignore
export const goodWording: Record<ShapeId, GoodWording> = {
  bauble: wording('*{Bauble|Ball Ornament}', 'Weihnachtskugel',
    'A glass ornament for the tree: {an 8 cm|a 3 in} bauble with a ribbon. Dust with a dry cloth.',
    'Christbaumkugel aus Glas, 8 cm, als Baumschmuck mit Schleife. Trocken abstauben.'),
  'wood-slice': wording('Wood Slice *Ornament', 'Baumscheiben-Anhänger',
    'A rustic wooden tree decoration with its natural bark, about {9 cm|3.5 in} across, on a ribbon. Keep dry.',
    'Rustikaler Christbaumschmuck aus Holz mit Rinde, etwa 9 cm, am Band. Trocken lagern.'),
  'ceramic-disc': wording('Ceramic *Ornament', 'Keramik-Baumschmuck', ...ceramic('8', '3')),
  'ceramic-star': wording('Ceramic Star *Ornament', 'Sternanhänger', ...ceramic('9', '3.5')),
  'ceramic-heart': wording('Ceramic Heart *Ornament', 'Keramikherz/Weihnachtsherz', ...ceramic('8', '3')),
  'knit-stocking': wording('Knitted *Stocking', 'Strick-Nikolausstrumpf', ...stocking('A chunky Fair Isle knit with a soft cuff', 'Weihnachtsstrumpf aus Grobstrick mit weicher Stulpe')),
  'velvet-stocking': wording('Velvet *Stocking', 'Samt-Nikolausstiefel', ...stocking('Lined velvet with a plush cuff', 'Gefütterter Weihnachtsstrumpf aus Samt mit Plüschrand')),
  'plaid-stocking': wording('{Tartan|Plaid} *Stocking', 'Karo-Nikolausstrumpf', ...stocking('Brushed cotton {tartan|plaid} with a fleece cuff', 'Karierter Weihnachtsstrumpf aus Baumwolle mit Fleecerand')),
  'santa-sack': wording('Santa Sack', 'Geschenkesack', ...washable('A drawstring cotton bag for presents, {50 × 70 cm|20 × 28 in}', 'Nikolaussack aus Baumwolle mit Kordel, 50 × 70 cm')),
  'eve-box': wording('Christmas Eve Box', 'Weihnachtskiste',
    'A wooden keepsake box, {30 × 22 × 10 cm|12 × 9 × 4 in}, with room for {pyjamas|pajamas} and a book. Wipe clean.',
    'Erinnerungsbox aus Holz, 30 × 22 × 10 cm, mit Platz für Schlafanzug und Buch. Feucht abwischen.'),
  candle: wording('Scented *Candle', 'Duftkerze/Weihnachtskerze',
    'Soy wax with vanilla and cedar in a glass jar, {220 g|8 oz}. Trim the wick and never leave it burning unattended.',
    'Kerze aus Sojawachs mit Vanille und Zeder im Glas, 220 g. Docht kürzen und nie unbeaufsichtigt brennen lassen.'),
  'hanging-sign': wording('Wooden *Sign', 'Türschild/Weihnachtsschild',
    'A wood plaque on a rope, for a door or wall indoors. {30 × 17 cm|12 × 7 in}. Dust with a dry cloth.',
    'Holzschild mit Kordel, als Deko für Tür oder Wand im Haus. 30 × 17 cm. Trocken abstauben.'),
  'snow-globe': wording('*Snow Globe', 'Schneekugel',
    'A {10 cm|4 in} glass globe on a wooden base, for a shelf or table. Keep away from frost and direct sun.',
    'Weihnachtsdeko aus Glas, 10 cm, auf einem Holzsockel. Vor Frost und direkter Sonne schützen.'),
  cushion: wording('*{Cushion|Throw Pillow}', 'Kissen/Weihnachtskissen', ...washable('A cotton and linen {pillow|cushion} for the sofa, {45 × 45 cm|18 × 18 in}, with insert and removable cover', 'Dekokissen aus Baumwolle und Leinen, 45 × 45 cm, mit Füllung und abnehmbarem Bezug')),
  'framed-print': wording('Framed *Print', 'Wandbild/Weihnachtsbild',
    'Wall art on {matt|matte} paper in a wooden picture frame, {30 × 40 cm|12 × 16 in}. Hang out of direct sun.',
    'Poster auf mattem Papier im Bilderrahmen aus Holz, 30 × 40 cm. Nicht in die pralle Sonne hängen.'),
  mug: wording('*Mug', 'Tasse/Weihnachtstasse',
    'A glazed ceramic cup for coffee, tea or cocoa, {325 ml|11 oz}. Wash by hand.',
    'Kaffeebecher aus glasierter Keramik für Kaffee, Tee oder Kakao, 325 ml. Von Hand spülen.'),
  'cutting-board': wording('*{Chopping|Cutting} Board', 'Schneidebrett/Festtagsbrett',
    'An oiled wooden kitchen board for serving bread and cheese, {26 × 38 cm|10 × 15 in}. Wash by hand and oil now and then.',
    'Küchenbrett aus geöltem Holz zum Servieren von Brot und Käse, 26 × 38 cm. Von Hand spülen und ab und zu ölen.'),
  tumbler: wording('*{Travel Cup|Tumbler}', 'Thermobecher/Winter-Thermobecher',
    'An insulated stainless steel travel {tumbler|cup} with a lid, {590 ml|20 oz}. Wash by hand.',
    'Isolierter Trinkbecher aus Edelstahl mit Deckel, 590 ml. Von Hand spülen.'),
  coaster: wording('*Coaster', 'Untersetzer/Weihnachtsuntersetzer',
    'One round wooden drinks coaster with a cork back, {10 cm|4 in}. Wipe clean.',
    'Ein runder Untersetzer aus Holz mit Korkboden, 10 cm. Feucht abwischen.'),
  'disc-necklace': wording('*Disc Necklace', 'Plättchenkette/Weihnachtskette', ...steel('a {20 mm|0.8 in} pendant on {a 45 cm|an 18 in} chain', 'Halskette, 45 cm, mit rundem Anhänger, 20 mm')),
  'bar-necklace': wording('*Bar Necklace', 'Namenskette/Winter-Namenskette', ...steel('a {38 mm|1.5 in} bar pendant on {a 45 cm|an 18 in} chain', 'Halskette, 45 cm, mit Stabanhänger, 38 mm')),
  'heart-locket': wording('*Heart Locket', 'Herzmedaillon/Winter-Herzmedaillon', ...steel('a necklace with a {25 mm|1 in} hinged pendant on a {50 cm|20 in} chain', 'Halskette, 50 cm, mit Herzanhänger zum Öffnen, 25 mm')),
  'bar-bracelet': wording('*Bracelet', 'Armband/Weihnachtsarmband', ...steel('a slim bar on a chain that adjusts from {15 to 21 cm|6 to 8 in}', 'Armkette mit Gravurplatte, verstellbar von 15 bis 21 cm')),
  'signet-ring': wording('*Signet Ring', 'Siegelring', ...steel('a ring with a {15 mm|0.6 in} oval face', 'Ring mit ovaler Platte, 15 mm')),
  'dog-tag': wording('*Tag Necklace', 'Herrenkette', ...steel('a men’s {28 × 45 mm|1.1 × 1.8 in} pendant on a {60 cm|24 in} chain', 'Halskette, 60 cm, mit Anhänger, 28 × 45 mm')),
  'tote-bag': wording('*Tote Bag', 'Stofftasche/Weihnachtstasche', ...washable('A heavy cotton canvas shopper with shoulder straps, {38 × 42 cm|15 × 16 in}', 'Beutel aus festem Baumwollcanvas mit langen Henkeln, 38 × 42 cm')),
  keyring: wording('Leather *{Keyring|Keychain}', 'Schlüsselanhänger/Winter-Schlüsselanhänger',
    'A stitched leather key fob, {4.5 cm|1.8 in} across, on a metal {keychain|keyring}. Keep dry.',
    'Genähter Anhänger aus Leder, 4,5 cm, mit Schlüsselring aus Metall. Vor Nässe schützen.'),
  wallet: wording('Leather *Wallet', 'Geldbörse',
    'A folding leather wallet with six card slots, {11 × 8 cm|4.3 × 3.2 in}. Treat with leather balm.',
    'Portemonnaie aus Leder mit sechs Kartenfächern, 11 × 8 cm. Mit Lederbalsam pflegen.'),
  pouch: wording('*{Make-Up|Makeup} Bag', 'Kosmetiktasche/Winter-Kosmetiktasche', ...washable('A lined canvas {zip|zipper} pouch for cosmetics or pencils, {22 × 15 cm|9 × 6 in}', 'Gefüttertes Täschchen aus Canvas mit Reißverschluss, 22 × 15 cm')),
  cap: wording('*Baseball Cap', 'Basecap',
    'A cotton twill hat in one size, with an adjustable strap. Sponge clean.',
    'Kappe aus Baumwolltwill in Einheitsgröße, hinten verstellbar. Mit einem Schwamm reinigen.'),
  notebook: wording('Leather *{Notebook|Journal}', 'Notizbuch/Winter-Notizbuch',
    'An A5 {journal|notebook} or diary with a leather cover and 192 lined pages. Keep dry.',
    'Tagebuch in A5 mit Ledereinband und 192 linierten Seiten. Vor Nässe schützen.'),
  'pet-tag': wording('*Collar Tag', 'Tiermarke/Weihnachts-Tiermarke',
    'A {30 mm|1.2 in} stainless steel ID tag for a dog or cat, with a split ring. Rinse clean.',
    'Hundemarke oder Katzenmarke aus Edelstahl fürs Halsband, 30 mm, mit Ring. Mit Wasser abspülen.'),
  'phone-case': wording('*Phone Case', 'Handyhülle/Winter-Handyhülle',
    'A slim silicone cover with a raised edge, cut for the model you choose. Wipe clean.',
    'Schlanke Schutzhülle aus Silikon mit erhöhtem Rand, passend für dein Modell. Feucht abwischen.'),
  't-shirt': wording('*T-Shirt', 'T-Shirt/Weihnachts-T-Shirt', ...washable('A soft cotton jersey tee in a regular fit', 'Shirt aus weichem Baumwolljersey, normal geschnitten')),
  sweatshirt: wording('*Sweatshirt', 'Sweatshirt/Weihnachtspullover', ...washable('A crew neck {jumper|sweater} in brushed cotton, in a relaxed fit', 'Pulli aus angerauter Baumwolle mit Rundhals, locker geschnitten')),
  hoodie: wording('*Hoodie', 'Hoodie/Weihnachtshoodie', ...washable('A hooded top in cotton fleece with a front pocket, in a relaxed fit', 'Kapuzenpullover aus Baumwollfleece mit Bauchtasche, locker geschnitten')),
  bodysuit: wording('*Bodysuit', 'Body/Weihnachtsbody', ...washable('A soft cotton {babygrow with poppers|one-piece with snaps}', 'Babybody aus weicher Baumwolle mit Druckknöpfen')),
  apron: wording('*Apron', 'Schürze/Weihnachtsschürze', ...washable('A cotton kitchen apron for cooking and baking, with a pocket and adjustable ties', 'Kochschürze aus Baumwolle zum Kochen und Backen, mit Tasche und verstellbaren Bändern')),
  beanie: wording('*Beanie', 'Mütze/Weihnachtsmütze',
    'A stretchy rib knit winter hat in a wool blend, in one size. Hand wash cold.',
    'Dehnbare Strickmütze aus Wollmix in Einheitsgröße. Kalte Handwäsche.'),
};

export const finishNames: Record<FinishId, Phrase> = {
  gold: phrase('Gold', 'Gold'),
  silver: phrase('Silver', 'Silber'),
  'rose-gold': phrase('Rose Gold', 'Roségold'),
  gunmetal: phrase('Gunmetal', 'Anthrazit'),
  white: phrase('White', 'Weiß'),
  ivory: phrase('Ivory', 'Elfenbein'),
  natural: phrase('Natural', 'Natur'),
  grey: phrase('{Grey|Gray}', 'Grau'),
  blush: phrase('Blush Pink', 'Altrosa'),
  sage: phrase('Sage Green', 'Salbeigrün'),
  sky: phrase('Sky Blue', 'Himmelblau'),
  red: phrase('Red', 'Rot'),
  burgundy: phrase('Burgundy', 'Bordeaux'),
  forest: phrase('Forest Green', 'Tannengrün'),
  navy: phrase('Navy Blue', 'Marineblau'),
  black: phrase('Black', 'Schwarz'),
  tan: phrase('Tan', 'Cognac'),
  brown: phrase('Brown', 'Braun'),
  birch: phrase('Birch', 'Birke'),
  oak: phrase('Oak', 'Eiche'),
  cherry: phrase('Cherry', 'Kirschbaum'),
  walnut: phrase('Walnut', 'Nussbaum'),
};
