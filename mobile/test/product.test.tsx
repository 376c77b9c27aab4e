import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Dimensions, Linking } from 'react-native';
import { Product } from '../src/screens/product/Product';
import { draftOf, dropDraft } from '../src/store/productDrafts';
import { endSession, startSession } from '../src/store/session';
import { loadTypeface } from '../src/store/typefaces';
import { Refusal, renderScreen, serve } from './support';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///compressed.${format}` }), release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});
// Jest has no asset files, so every font is read as this one.
jest.mock('../src/services/device/assets', () => ({
  readAsset: async () =>
    new Uint8Array(
      require('node:fs').readFileSync(
        require.resolve('@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf'),
      ),
    ),
}));

const field = (type, label, more = {}) => ({
  productId: 'p',
  id: type,
  type,
  label,
  required: true,
  maxLength: null,
  options: null,
  allowEmoji: false,
  ...more,
});

const variant = {
  id: 'p-1',
  productId: 'p',
  styleName: 'Red',
  imageUrls: [],
  artwork: {
    designId: 'd',
    blank: 'b',
    preset: { name: 'Olivia', font: 'Cinzel', ink: 'Gold foil', surface: '#26385f' },
  },
  price: 2000,
  salePrice: 2000,
  wasPrice: null,
  shownPercent: 0,
  stock: null,
  productionDays: 3,
};
const slot = { kind: 'text', x: 0, y: 0, width: 380, height: 100, text: '{name}', size: 80 };
const design = {
  areas: [
    { x: 500, y: 500, width: 400, height: 400, rotation: 0, shape: 'rect', widthMm: 80, slots: [slot] },
  ],
};
const cart = { siteId: 'us', lines: [], notices: [], methods: [] };

async function openProduct(fields, routes = {}) {
  const product = {
    id: 'p',
    siteId: 'us',
    title: 'Bauble',
    description: '',
    occasionTags: [],
    variants: [variant],
    fields,
  };
  const requests = serve({
    'GET /products/p': product,
    'GET /designs/d': design,
    'GET /suggestions': { items: [] },
    'PUT /cart': cart,
    ...routes,
  });
  dropDraft('p');
  await renderScreen(Product, { params: { productId: 'p' } });
  await screen.findByRole('button', { name: 'Add to cart' });
  return (name) => requests.filter(({ method, url }) => `${method!.toUpperCase()} ${url}` === name);
}

// Otherwise it would arrive between the steps of whichever test is running.
beforeAll(() => loadTypeface('Cinzel'));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a colour that would vanish on the style gets a warning', async () => {
  await openProduct([field('color', 'Thread', { options: ['Navy', 'Ivory'] })]);
  fireEvent.press(screen.getByRole('radio', { name: 'Navy' }));
  expect(screen.getByText(/Navy will be hard to see/)).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Ivory' }));
  expect(screen.queryByText(/hard to see/)).toBeNull();
});

test('the form draws a name, refuses what cannot be made, and sends the rest as typed', async () => {
  const sent = await openProduct([field('name', 'Name', { maxLength: 14 }), field('date', 'Born')]);
  const outlines = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.d?.length > 1000 && props.fill).at(0)?.props.d;
  await waitFor(() => expect(outlines()).toBeTruthy(), { timeout: 30_000 });
  const example = outlines();

  const name = screen.getByLabelText('Name');
  expect(name.props).toMatchObject({ autoCorrect: false });
  expect(name.props.maxLength).toBeUndefined();
  fireEvent.changeText(name, 'Nguyễn');
  expect(screen.getByText(/We can’t make “ễ”/)).toBeTruthy();
  fireEvent.changeText(name, ' O’Brien ');
  expect(outlines()).not.toBe(example);
  await press('Add to cart');
  expect(screen.getByText('This is required')).toBeTruthy();
  expect(sent('PUT /cart')).toEqual([]);

  for (const [part, text] of Object.entries({ Month: '2', Day: '29', Year: '2024' })) {
    fireEvent.changeText(screen.getByLabelText(part), text);
  }
  await press('Add to cart');
  await screen.findByText('Added to cart');
  expect(JSON.parse(sent('PUT /cart')[0].data).changes[0].personalization).toEqual({
    name: 'O’Brien',
    date: '2024-02-29',
  });
  expect(draftOf('p')).toBeUndefined();
});

test('a draft survives signing in and goes at sign-out', async () => {
  await openProduct([field('name', 'Name')]);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ava');
  screen.unmount();
  startSession({ token: 'token', userId: 'user' });
  expect(draftOf('p')?.values).toEqual({ name: 'Ava' });
  endSession();
  expect(draftOf('p')).toBeUndefined();
});

test('Add to cart gives way only to a keyboard that leaves no room for the field', async () => {
  await openProduct([field('name', 'Name')]);
  function barShowsAfter(event, freeHeight) {
    const endCoordinates = { height: Dimensions.get('window').height - freeHeight, screenY: freeHeight };
    act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
    return !!screen.queryByRole('button', { name: 'Add to cart' });
  }
  expect(barShowsAfter('keyboardDidShow', 900)).toBe(true);
  expect(barShowsAfter('keyboardDidShow', 315)).toBe(false);
  expect(barShowsAfter('keyboardDidHide', 315)).toBe(true);
});

test('Acceptance check 10: with photo permission denied, Add photo shows the Settings prompt', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openProduct([field('photo', 'Photo')]);
  await press('Add photo');
  expect(screen.getByText('Allow photo access in Settings to add a photo')).toBeTruthy();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a HEIC photo is sent as JPEG, and a failed upload is retried without asking again', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  const picked = { uri: 'file:///a.heic', mimeType: 'image/heic', width: 4032, height: 3024 };
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => undefined);
  const sent = await openProduct([field('photo', 'Photo')], { 'POST /media': new Refusal(503, 'down') });

  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...picked, fileSize: 16 * 1024 * 1024 }] });
  await press('Add photo');
  expect(screen.getByText(/over 15 MB/)).toBeTruthy();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...picked, fileSize: 900_000 }] });
  await press('Add photo');
  await press('Retry');
  expect(sent('POST /media')).toHaveLength(2);
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(2);
  expect(append).toHaveBeenLastCalledWith('file', {
    uri: 'file:///compressed.jpeg',
    type: 'image/jpeg',
    name: 'photo',
  });
});
