import Share from 'react-native-share';
import { shareSheet } from './shareSheet.js';

// As documented, the library rejects on a dismissal unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  }),
}));

test('dismissing the share sheet is not a failure', async () => {
  await expect(shareSheet.shareText({ title: 'League', message: 'Join us' })).resolves.toBeUndefined();
});

test('a file is shared by its URI and MIME type', async () => {
  await shareSheet.shareFile({ uri: 'file:///cache/table.png', mimeType: 'image/png', fileName: 'table.png' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/table.png', type: 'image/png' }),
  );
});
