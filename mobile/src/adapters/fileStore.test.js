import { File } from 'expo-file-system';
import { fileStore } from './fileStore.js';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadWrite: 'rw' }, Paths: {} }));

function mockFileHandle() {
  const handle = { offset: 0, size: 100, close: jest.fn() };
  handle.readBytes = (byteCount) => ({ offset: handle.offset, byteCount });
  File.mockImplementation(() => ({ open: () => handle }));
  return handle;
}

test('editFile seeks before it reads', async () => {
  mockFileHandle();
  const onRead = jest.fn();

  await fileStore.editFile('video', (file) => onRead(file.readBytes(40, 16)));

  expect(onRead).toHaveBeenCalledWith({ offset: 40, byteCount: 16 });
});

test('editFile closes the file when the edit throws', async () => {
  const handle = mockFileHandle();

  const edit = fileStore.editFile('video', () => {
    throw new Error('invalid box');
  });

  await expect(edit).rejects.toThrow('invalid box');
  expect(handle.close).toHaveBeenCalled();
});
