import { File } from 'expo-file-system';
import { textFilePicker } from './textFilePicker.js';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

test('a picked file gives its size and text', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 9, text: async () => 'Red Lions' } });

  const file = await textFilePicker.pickFile();

  expect(file.byteCount).toBe(9);
  expect(await file.readText()).toBe('Red Lions');
});

test('a cancelled picker gives null', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await textFilePicker.pickFile()).toBeNull();
});
