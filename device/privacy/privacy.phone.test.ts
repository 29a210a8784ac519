import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { disk, Paths, resetDisk } from '@/testing/fakeExpoFiles';
import { secrets } from './secrets';
import { keepOutOfSystemBackup } from './systemBackup';

jest.mock('expo-file-system', () => require('@/testing/fakeExpoFiles'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    getRandomValues: randomFillSync,
  };
});

test('a secret never leaves this phone', async () => {
  await secrets.write('pin', 'record');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pin', 'record', {
    keychainAccessible: 'this device only',
  });
});

test('hashes with SHA-256, and salts with 16 random bytes', async () => {
  expect(await secrets.hash('abc')).toMatch(/^ba7816bf8f01cfea/);
  expect(Buffer.from(secrets.newSalt(), 'base64')).toHaveLength(16);
  expect(secrets.newSalt()).not.toBe(secrets.newSalt());
});

test('iOS alone is told to keep the database, attachments and log out of its backup', async () => {
  resetDisk();
  const excluded = [];
  BlobUtil.ios.excludeFromBackupKey.mockImplementation(async (path) => {
    if (!disk.has(`file://${path}`)) throw new Error('The file does not exist.');
    excluded.push(`file://${path}`);
  });
  await keepOutOfSystemBackup();
  const folders = ['SQLite', 'attachments', 'log'].map((name) => `${Paths.document.uri}/${name}`);
  expect(excluded).toEqual(Platform.OS === 'ios' ? folders : []);
});
