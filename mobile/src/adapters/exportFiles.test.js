import { captureRef } from 'react-native-view-shot';
import { exportFiles } from './exportFiles.js';

const mockWrite = jest.fn();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write: mockWrite })),
}));

const captureTable = () => exportFiles.captureImage({ current: {} }, { fileName: 'Table.png' });

beforeEach(() => captureRef.mockResolvedValue('iVBORw0KGgo='));

test('a captured image is stored in the cache directory under fileName', async () => {
  expect(await captureTable()).toBe('file:///cache/Table.png');
});

test('a captured image is decoded from base64', async () => {
  await captureTable();

  expect(mockWrite).toHaveBeenLastCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
});
