import { christmasCollections, occasions, recipients } from '@giftshop/contract/catalog/vocabulary';
import { productLimits } from '@giftshop/contract/products/limits';
import { pool } from '../catalog/snapshot/work';
import type { ProductRow } from '../catalog/tables';
import type { ProductRecord } from '../products/record';
import {
  choice,
  fields,
  given,
  instant,
  isActiveStatus,
  line,
  listOf,
  oneOf,
  optional,
  or,
  truth,
} from './cells';
import type { Column } from './columns';
import { quoted } from './findings';
import { guessPlace } from './guess';
import { htmlToText } from './html';
import { share } from './numbers';
import { readStyles, type StyleContext } from './read-styles';
import type { Row } from './sheet';

interface Context extends StyleContext {
  categories: { id: string; slug: string; name: string }[];
}

const occasionList = listOf(oneOf(occasions));
const recipientList = listOf(oneOf(recipients));
const tagList = listOf(line, ',');
const collection = or(oneOf(christmasCollections), null);

/** Answers how to lay a product's rows over what is stored. What the file does not say stays as it is. */
export function productReader(context: Context) {
  const { sheet, categories } = context;
  const names = (['slug', 'name'] as const).flatMap((key) =>
    categories.map((it) => [it[key], it.id] as const),
  );
  const categoryList = optional(listOf(choice(names, categories.length)));
  // Many products ask the same questions.
  const fieldList = or(pool(fields), []);

  function description(row: Row, html: string): string {
    const text = htmlToText(html);
    if (text.length <= productLimits.description) return text;
    sheet.warn(row, 'description', `It is cut to ${productLimits.description} characters.`);
    return text
      .slice(0, productLimits.description)
      .replace(/\p{Cs}$/u, '')
      .trim();
  }

  /** Fills what the file leaves open for a new product. */
  function place(product: ProductRow, taxonomy = '') {
    const guess = guessPlace([product.shape, taxonomy, product.title, product.tags.join(', ')]);
    if (!sheet.has('occasions')) product.occasionTags = guess.occasions;
    if (!sheet.has('recipients')) product.recipientTags = guess.recipients;
    if (!sheet.has('collection') && product.occasionTags.includes('christmas'))
      product.christmasCollection = guess.collection();
    if (product.categoryIds.length > 0) return;
    const slugs = [guess.goods, product.occasionTags.length > 0 ? 'occasions' : 'everyone'];
    const type = product.shape.toLowerCase();
    const fitting = categories.filter(
      ({ slug, name }) => [...slugs, type].includes(slug) || name.toLowerCase() === type,
    );
    product.categoryIds = (fitting.length > 0 ? fitting : categories.slice(0, 1)).map(({ id }) => id);
  }

  return (rows: Row[], record: ProductRecord): ProductRecord => {
    const stored = record.product;
    const isNew = record.styles.length === 0;
    // Sorting a sheet can move the row that describes the product below its other rows.
    const rowWith = (column: Column) => rows.find((row) => sheet.cell(row, column));
    const lead = rowWith('title') ?? (rows[0] as Row);
    const read = <Value>(column: Column, parse: (text: string) => Value) =>
      sheet.read(rowWith(column) ?? lead, column, parse);

    if (isNew && !sheet.line(lead, 'title'))
      sheet.fail(
        lead,
        'title',
        `The handle ${quoted(stored.handle)} is new, and a new product needs a title.`,
      );
    const rival = rows.find(
      (row) =>
        row !== lead && sheet.cell(row, 'title') && sheet.line(row, 'title') !== sheet.line(lead, 'title'),
    );
    if (rival) sheet.warn(rival, 'title', `Row ${lead.number} has the same handle, and its title is used.`);
    const switches = [read('published', optional(truth)), read('status', optional(isActiveStatus))];
    if (read('giftCard', optional(truth))) {
      sheet.warn(lead, 'giftCard', 'The shop issues no gift cards, so this one is inactive.');
      switches.push(false);
    }
    const categoryIds = read('categories', categoryList);
    const product: ProductRow = {
      ...stored,
      title: read('title', line) || stored.title,
      description: read('description', (html) => description(lead, html)) ?? stored.description,
      shape: read('type', line) ?? stored.shape,
      tags: read('tags', tagList) ?? stored.tags,
      categoryIds: categoryIds?.length ? categoryIds : stored.categoryIds,
      occasionTags: read('occasions', occasionList) ?? stored.occasionTags,
      recipientTags: read('recipients', recipientList) ?? stored.recipientTags,
      christmasCollection: given(read('collection', collection), stored.christmasCollection),
      trendScore: read('trend', optional(share)) ?? stored.trendScore,
      createdAt: read('createdAt', optional(instant)) ?? stored.createdAt,
      active: !switches.includes(false) && (switches.includes(true) || stored.active),
    };
    if (isNew) place(product, sheet.cell(lead, 'taxonomy'));
    return {
      product,
      styles: readStyles(context, rows, lead, record),
      fields: read('fields', fieldList) ?? record.fields,
    };
  };
}
