import { randomBytes } from 'node:crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { Directory, disk, filesOnDisk, Paths, resetDisk, viewer } from '@/testing/fakeExpoFiles';
import { files } from './fileStore';
import { outbox } from './outbox';
import { picker } from './picker';

jest.mock('expo-file-system', () => require('@/testing/fakeExpoFiles'));
jest.mock('expo-file-system/legacy', () => require('@/testing/fakeExpoFiles'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const content = randomBytes(500_000);
const lease = { fileName: 'a/b 100% é.pdf', mime: 'application/pdf', localPath: 'x.bin' };

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
});

async function storeLease() {
  const writer = await files.create(lease.localPath);
  await writer.write(content.subarray(0, 1000));
  await writer.writeBase64(content.subarray(1000).toString('base64'));
  await writer.close();
}

async function readAll(picked) {
  const pieces = [];
  await picked.read((piece) => void pieces.push(piece));
  return Buffer.concat(pieces);
}

describe('the store', () => {
  test('writes, lists, reads and removes, from a fresh install', async () => {
    expect(await files.list()).toEqual([]);
    await storeLease();
    const pieces = [];
    await files.readBase64('x.bin', (piece) => void pieces.push(piece));
    expect([pieces.length, pieces.join('')]).toEqual([3, content.toString('base64')]);
    expect(await files.list()).toEqual(['x.bin']);
    expect(await files.uriOf('x.bin')).toBe('file:///app/documents/attachments/x.bin');

    await files.remove('x.bin');
    await files.remove('x.bin');
    await expect(files.readBase64('x.bin', () => {})).rejects.toThrow('missing');
  });

  test('stops before the disk is full', async () => {
    Paths.availableDiskSpace = 1_000_000;
    await expect(storeLease()).rejects.toThrow('full');
  });
});

describe('the picker', () => {
  test("reads a document of no stated size twice, and discards only the app's copy", async () => {
    const uri = isAndroid ? 'content://drive/document/7' : 'file:///app/tmp/Inbox/a.pdf';
    disk.set(uri, content);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.pdf', size: null }] });
    const [picked] = await picker.pickFiles({ multiple: false });

    expect(picked).toMatchObject({ sizeBytes: null, mime: 'application/octet-stream' });
    expect(content.equals(await readAll(picked))).toBe(true);
    expect(content.equals(await readAll(picked))).toBe(true);
    await picked.discard();
    expect(filesOnDisk()).toEqual(isAndroid ? [uri] : []);
  });

  test('gives nothing when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickFiles({ multiple: true })).toEqual([]);
  });

  test('opens the camera only with permission, and names an unnamed photo', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await picker.takePhoto()).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();

    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    const uri = 'file:///app/cache/ImagePicker/1.jpg';
    launchCameraAsync.mockResolvedValue({ assets: [{ uri, fileName: null }] });
    expect(await picker.takePhoto()).toMatchObject([{ name: 'Photo.jpg', mime: 'image/jpeg' }]);
  });
});

describe('the outbox', () => {
  const copy = 'file:///app/cache/transit/x.bin/a_b%20100%25%20%C3%A9.pdf';

  test("shares a copy under the user's name, which stays until it is cleared", async () => {
    await storeLease();
    await outbox.share(lease);
    await outbox.share(lease);
    expect(shareAsync).toHaveBeenLastCalledWith(
      copy,
      isAndroid ? { mimeType: 'application/pdf' } : {},
    );
    expect(content.equals(disk.get(copy))).toBe(true);

    disk.set('file:///app/cache/ImagePicker', null);
    disk.set('file:///app/cache/ImagePicker/1.jpg', content);
    await outbox.clear();
    expect(filesOnDisk()).toEqual(['file:///app/documents/attachments/x.bin']);
  });

  test('opens a file in a viewer, or in the share sheet if there is none', async () => {
    await storeLease();
    await outbox.open(lease);
    expect(viewer.mock.calls).toEqual([[copy, { mimeType: 'application/pdf' }]]);
    expect(shareAsync).not.toHaveBeenCalled();

    viewer.mockRejectedValue(new Error('No activity found'));
    await outbox.open(lease);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  /** Opens the file under `fileName`, and gives the name that the viewer found it under. */
  async function nameInViewer(fileName) {
    viewer.mockClear();
    await outbox.open({ ...lease, fileName });
    const [uri] = viewer.mock.lastCall;
    expect(content.equals(disk.get(uri))).toBe(true);
    return decodeURIComponent(uri.replace('file:///app/cache/transit/x.bin/', ''));
  }

  test.each([
    ['lease [signed].pdf', 'lease [signed].pdf'],
    ['a^b {c} `d` #1 100%.pdf', 'a^b {c} `d` #1 100%.pdf'],
    ['%5B%2e%2e%2F.pdf', '%5B%2e%2e%2F.pdf'],
    ['Screenshot 9.41\u202fAM.png', 'Screenshot 9.41\u202fAM.png'],
    ['../../up.pdf', '_.._up.pdf'],
    ['..', 'File'],
    ['', 'File'],
    [`${'🧾'.repeat(200)}.pdf`, `${'🧾'.repeat(60)}.pdf`],
  ])('opens a file named %j', async (fileName, shown) => {
    await storeLease();
    expect(await nameInViewer(fileName)).toBe(shown);
  });

  test('opens a file of any name from its own folder', async () => {
    await storeLease();
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const names = ['binary-ascii', 'binary', codeUnit].map((unit) =>
      fc.string({ unit, maxLength: 300, size: 'max' }),
    );
    const opens = fc.asyncProperty(fc.oneof(...names), async (name) => {
      expect(await nameInViewer(name)).toMatch(/^[^./][^/]*$/);
    });
    await fc.assert(opens, { seed: 58, numRuns: 300 });
  });

  test('keeps only the latest backup, and offers a folder on Android alone', async () => {
    await outbox.create('old.json', 'application/json');
    const file = await outbox.create('new.json', 'application/json');
    await file.write('é');
    await file.write('🧾');
    expect(filesOnDisk().map((uri) => String(disk.get(uri)))).toEqual(['é🧾']);
    expect('saveToFolder' in file).toBe(isAndroid);
  });

  if (isAndroid) {
    test('saves to a folder in full or not at all', async () => {
      const file = await outbox.create('b.json', 'application/json');
      await file.write('{"a":1}');
      Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
      expect(await file.saveToFolder()).toBe(false);

      disk.set('content://tree/Backups', null);
      Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://tree/Backups'));
      Paths.availableDiskSpace = 3;
      await expect(file.saveToFolder()).rejects.toThrow('ENOSPC');
      expect(disk.has('content://tree/Backups/b.json')).toBe(false);

      Paths.availableDiskSpace = 1e9;
      expect(await file.saveToFolder()).toBe(true);
      await expect(file.saveToFolder()).rejects.toThrow('exists');
      expect(String(disk.get('content://tree/Backups/b.json'))).toBe('{"a":1}');
    });
  }
});
