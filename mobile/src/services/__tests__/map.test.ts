import { mapServices } from '../map';

jest.mock('@assets/map/india.pmtiles', () => 1);
jest.mock('@assets/map/page.html', () => 2);
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
}));
// The fake file has no method that reads all of its bytes.
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: jest.fn((uri) => ({
    text: async () => `text of ${uri}`,
    open: (mode) => ({
      offset: 0,
      readBytesSync(length) {
        return { uri, mode, offset: this.offset, length };
      },
    }),
  })),
}));

it('reads a byte range of the archive through a read-only handle', async () => {
  const { readArchiveRange } = await mapServices.loadAssets();

  expect(readArchiveRange(500, 20)).toEqual({
    uri: 'file:///1',
    mode: 'r',
    offset: 500,
    length: 20,
  });
});

it('shares one handle between maps', async () => {
  expect(await mapServices.loadAssets()).toBe(await mapServices.loadAssets());
});
