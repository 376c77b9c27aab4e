import { describe, expect, it } from 'vitest';
import { formerPrices } from '../src/modules/promotions/tables';
import { siteOf } from '../src/modules/sites/service';
import { addToCart } from './support/orders';
import { startImportingShop } from './support/importing-shop';

const { t, staff, linesOf, post, send, stored, listed } = await startImportingShop();

const shopifyExport = `Handle,Title,Body (HTML),Type,Tags,Published,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Inventory Policy,Variant Price,Variant Compare At Price,Image Src,Variant Image
fir-mug,Quokka Christmas Mug,"<p>Tea &amp; <b>cake</b></p><script>x()</script>
<ul>
<li><p>Glazed</p></li><li>12"" tall</li></ul>",Mug,"Quokka, for her",true,Red,Large,'007,shopify,4,deny,18.50,20,https://cdn.example/a.jpg,
plain-ring,Plain Ring,,,,true,Default Title,,,,0,deny,40,100,javascript:alert(1),
fir-mug,,,,,,Green,Large,'007,shopify,-2,deny,19,,https://cdn.example/b.jpg,https://cdn.example/b.jpg
fir-mug,,,,,,,,,,,,,,https://cdn.example/c.jpg,
free-card,Wombat Card,,,,true,Default Title,,,shopify,0,continue,0.00,,,
hidden-hat,Wombat Hat,,,,false,Default Title,,,,,,12,,,
`;

describe("Shopify's export", () => {
  it('is only counted in a dry run, with progress', async () => {
    const lines = linesOf((await post(shopifyExport, 'site=us&dryRun=true')).body);
    expect(lines.at(-2)).toEqual({ progress: { stage: 'checking', percent: 100 } });
    expect(lines.at(-1).report).toMatchObject({ products: 4, variants: 5, created: 4, errors: [] });
    expect(await stored('fir-mug')).toBeUndefined();
  });

  it('is stored, with a warning for each odd row', async () => {
    expect((await send(shopifyExport)).warnings).toEqual([
      expect.stringMatching(/^Row 3, column "Image Src": .* left out/),
      expect.stringMatching(/^Row 3, column "Variant Compare At Price": .* over 30%/),
      expect.stringMatching(/^Row 4, column "Variant Inventory Qty": The stock is -2/),
      expect.stringMatching(/^Row 6, column "Variant Price": .* not on sale/),
    ]);
    const pictures = (...names) => names.map((name) => `https://cdn.example/${name}.jpg`);
    expect(await stored('fir-mug')).toMatchObject({
      product: {
        description: 'Tea & cake\n\n• Glazed\n\n• 12" tall',
        categoryIds: ['us-home', 'us-occasions'],
        occasionTags: ['christmas'],
        recipientTags: ['her'],
        christmasCollection: 'gifts',
      },
      styles: [
        {
          styleName: 'Red / Large',
          sku: '007',
          price: 1850,
          compareAtPrice: 2000,
          stock: 4,
          imageUrls: pictures('a', 'b', 'c'),
        },
        { styleName: 'Green / Large', stock: 0, imageUrls: pictures('b', 'a', 'c') },
      ],
    });
    expect(await stored('plain-ring')).toMatchObject({
      product: { categoryIds: ['us-jewelry', 'us-everyone'] },
      styles: [{ styleName: 'Standard', stock: null, imageUrls: [] }],
    });
    expect(await listed('q=quokka')).toMatchObject([{ price: 1850, wasPrice: 2000 }]);
    expect((await listed('limit=100')).map(({ title }) => title).join()).not.toContain('Wombat');
    expect(
      (await addToCart(t.guest(), (await stored('free-card')).styles[0].id)).status,
    ).toBeGreaterThanOrEqual(400);
    expect((await staff.get('/admin/changes')).body.items[0]).toMatchObject({ details: '4 new, 0 changed' });
  });

  it('changes nothing when repeated', async () => {
    const { catalogRevision } = siteOf(t.shop, 'us');
    expect(await send(shopifyExport)).toMatchObject({ created: 0, changed: 0, unchanged: 4 });
    expect(siteOf(t.shop, 'us').catalogRevision).toBe(catalogRevision);
  });

  it('keeps all that a price list does not name, and the old price as history', async () => {
    const before = await stored('fir-mug');
    expect(await send('Handle,Option1 Value,Option2 Value,Price\nfir-mug,Green,Large,17')).toMatchObject({
      changed: 1,
    });
    const [red, green] = before.styles;
    expect(await stored('fir-mug')).toEqual({ ...before, styles: [red, { ...green, price: 1700 }] });
    const history = (await t.shop.db.select().from(formerPrices)).filter(
      ({ productId }) => productId === red.productId,
    );
    expect(history).toMatchObject([{ variantId: green.id, price: 1900, until: t.shop.clock.now() }]);
    expect((await send('Handle,Price\nfir-mug,1')).errors).toEqual([
      expect.stringContaining('several styles'),
    ]);
    await send('Handle,Price\nfree-card,3');
    expect((await stored('free-card')).styles).toMatchObject([{ price: 300, active: true }]);
  });

  it('takes a style that a whole product no longer lists off sale', async () => {
    const [red, green] = (await stored('fir-mug')).styles;
    const { warnings } = await send(
      'Handle,Title,Option1 Value,Price\nfir-mug,Quokka Mug,Green / Large,17\nfir-mug,,Blue,9',
    );
    expect(warnings).toEqual([expect.stringContaining('"Red / Large" is not in the file')]);
    expect((await stored('fir-mug')).styles).toMatchObject([
      { id: green.id, active: true },
      { styleName: 'Blue', id: `${red.productId}-3` },
      { id: red.id, active: false },
    ]);
  });

  it('may hold a gift card, a placeholder price, markets, metafields and pasted markup', async () => {
    const { warnings, errors } = await send(
      [
        'Handle,Title,Body (HTML),Gift Card,Variant Price,Variant Compare At Price,Price / International,Included / Germany,Occasions (product.metafields.custom.occasions),Google Shopping / Custom Product',
        'voucher,Voucher,,true,25.00,,27.00,true,,FALSE',
        'tiara,Tiara,,false,99999.00,,,true,gala,',
        'cameo,Cameo,"<meta charset=""utf-8""><!--[if gte mso 9]><xml>Normal</xml><![endif]--><p>Carved<o:p></o:p></p><p>&nbsp;</p><video>No video</video><img src=""data:image/png;base64,AAAA"">",false,30.00,99999999999.00,,,,',
      ].join('\n'),
    );
    expect([errors, warnings]).toEqual([
      [],
      [
        expect.stringMatching(/^Row 2, column "Gift Card": .* inactive/),
        expect.stringMatching(/^Row 3, column "Variant Price": .* not on sale/),
        expect.stringMatching(/^Row 4, column "Variant Compare At Price": .* left out/),
      ],
    ]);
    expect(await Promise.all(['voucher', 'tiara', 'cameo'].map((handle) => stored(handle)))).toMatchObject([
      { product: { active: false }, styles: [{ price: 2500 }] },
      { product: { occasionTags: [] }, styles: [{ price: 0, active: false }] },
      { product: { description: 'Carved' }, styles: [{ price: 3000, compareAtPrice: null }] },
    ]);
  });

  it('may have the newer headers, our own, and 100 styles', async () => {
    const rows = Array.from({ length: 99 }, (_, size) => `big,,,${size},5,3,shopify,CONTINUE,,,,,`);
    const file = [
      'URL handle,Title,Status,Option1 value,Price,Inventory quantity,Inventory tracker,Continue selling when out of stock,Categories,Occasions,Production days,Fields,Product image URL',
      `big,Big,draft,XL,5,3,shopify,DENY,Home & Living,"Mother's Day",9,"[{""type"":""name"",""label"":""Name""}]",//cdn.example/a b.jpg`,
      ...rows,
    ];
    expect(await send(file.join('\n'))).toMatchObject({ products: 1, variants: 100, warnings: [] });
    const { product, styles, fields } = await stored('big');
    expect(product).toMatchObject({ active: false, categoryIds: ['us-home'], occasionTags: ['mothersDay'] });
    expect(styles[0]).toMatchObject({
      stock: 3,
      productionDays: 9,
      imageUrls: ['https://cdn.example/a%20b.jpg'],
    });
    expect(styles[99]).toMatchObject({ styleName: '98', stock: null });
    expect(fields).toMatchObject([{ id: 'name', type: 'name', label: 'Name', required: true }]);
  });
});

describe('a file as people save it', async () => {
  const clean = 'Handle,Title,Variant Price,Variant Inventory Qty\ncafe,Café Sign,1234.50,1200\n';
  await send(clean);

  it.each([
    [
      'semicolons and decimal commas',
      'Handle;Title;Variant Price;Variant Inventory Qty\r\ncafe;Café Sign;1.234,50;1.200\r\n',
    ],
    ['a currency sign and thousands', clean.replace('1234.50,1200', '"$1,234.50","1,200"')],
    ['scientific notation', clean.replace('1234.50,1200', '1.2345E+03,1.2E+03')],
    ['a BOM', `\uFEFF${clean}`],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${clean.replaceAll(',', '\t')}`, 'utf16le')],
    ['headers in another case and order', ' variant price ,TITLE,handle\n1234.5,Café Sign,CAFE'],
    ['a title and blank rows', `Our products, 2027\n\n${clean.replace('\n', '\n,,,\n\n')}\n`],
    ['a separator after each row', clean.replace('1200', '1200,')],
    ['decomposed accents', clean.normalize('NFD')],
  ])('reads the same with %s', async (_, file) => {
    expect(await send(file)).toMatchObject({ products: 1, unchanged: 1, warnings: [], errors: [] });
  });

  it('reads Windows-1252 once that is chosen', async () => {
    const file = Buffer.from(clean, 'latin1');
    expect((await send(file)).errors).toEqual([
      expect.stringMatching(/^Row 2, column "Title": .*windows-1252/),
    ]);
    expect(await send(file, 'site=us&encoding=windows-1252')).toMatchObject({ unchanged: 1 });
    expect((await send(clean, 'site=us&encoding=windows-1252')).errors).toEqual([
      expect.stringContaining('Choose UTF-8'),
    ]);
  });

  it.each([
    ['b,B,1.234', /^Row 3, column "Price": "1.234" could mean 1.234 or 1234/],
    ['b,B,12 €', /^Row 3, column "Price": .* not in USD/],
    ['b,B,twelve', /^Row 3, column "Price": .* not a price/],
    ['b,B,-5', /^Row 3, column "Price": .* below 0/],
    ['b,B,12,50', /^Row 3: .* more cells than the header/],
    ['b,"B,12', /^Row 3, column "Title": .* none closes it/],
    ['b,,12', /^Row 3, column "Title": .* needs a title/],
    [',,12', /^Row 3, column "Handle": /],
    ['good,,12', /^Row 3, .* on row 2 already/],
  ])('stores nothing because of %s', async (row, message) => {
    const report = await send(`Handle,Title,Price\ngood,Good,5\n${row}\n`);
    expect(report).toMatchObject({ products: 0, errors: [expect.stringMatching(message)] });
    expect(await stored('good')).toBeUndefined();
  });

  it('is refused by name if it is a workbook, has no header or is too large', async () => {
    expect((await send('PK\x03\x04rest')).errors).toEqual([expect.stringContaining('Excel workbook')]);
    expect((await send('')).errors).toEqual([expect.stringContaining('No header row')]);
    const headers = { 'content-type': 'text/csv', 'content-length': String(201 * 2 ** 20) };
    expect((await staff.post('/admin/import?site=us', 'x', headers)).body.message).toContain('over 200 MB');
  });

  it('gets a list of errors that is bounded', async () => {
    const { errors } = await send(`Handle,Title,Price\n${',,1\n'.repeat(1500)}`);
    expect([errors.length, errors.at(-1)]).toEqual([101, '… and 1,400 more.']);
  });
});
