import { decodeText } from './bytes';

test('decoding drops a byte-order mark and refuses what is not UTF-8', () => {
  const decode = (text, encoding) => decodeText(Uint8Array.from(Buffer.from(text, encoding)));
  expect(decode('\ufeffCafé 🙂', 'utf8')).toBe('Café 🙂');
  expect(decode('Café au lait', 'latin1')).toBeNull();
  expect(decode('Café', 'latin1')).toBeNull();
  expect(decode('\ufeffRent', 'utf16le')).toBeNull();
});
