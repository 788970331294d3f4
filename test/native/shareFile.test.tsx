import { NativeModules, Platform } from 'react-native';

const CSV_FILE = {
  name: 'gramsmith-log.csv',
  type: 'text/csv',
  text: '\ufeffFood\nCrème fraîche\n豆腐 🍚\n',
};

const openShareSheet = jest.fn(async () => ({ success: true }));
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => true,
  open: openShareSheet,
};
NativeModules.PermissionsAndroid = { checkPermission: async () => false };
jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(Platform.select({ android: 36, ios: '26.0' }));

// Required after the mock is registered: the library resolves its native module on load.
const { shareFile } = require('@/native/shareFile');

test('the shared file has the given name and type', async () => {
  await shareFile(CSV_FILE);

  expect(openShareSheet).toHaveBeenCalledWith(
    expect.objectContaining({
      filenames: ['gramsmith-log.csv'],
      type: 'text/csv',
    }),
  );
});

test('the text is encoded as UTF-8', async () => {
  await shareFile(CSV_FILE);

  const expectedBase64 = Buffer.from(CSV_FILE.text, 'utf8').toString('base64');
  expect(openShareSheet.mock.lastCall[0].urls).toEqual([
    `data:text/csv;base64,${expectedBase64}`,
  ]);
});

test('a cancelled share resolves', async () => {
  openShareSheet.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(shareFile(CSV_FILE)).resolves.toBeUndefined();
});

test('a failed share rejects', async () => {
  openShareSheet.mockRejectedValueOnce(new Error('no data'));

  await expect(shareFile(CSV_FILE)).rejects.toThrow('no data');
});
