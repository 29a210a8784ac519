import { stepThrough } from '@/domain/steps';
import { decodeText } from './bytes';

test('decoding drops a byte-order mark and refuses what is not UTF-8', async () => {
  const decode = (text, encoding) => stepThrough(decodeText(Buffer.from(text, encoding)));
  expect(await decode('\ufeffCafé 🙂', 'utf8')).toBe('Café 🙂');
  const long = 'é\ufeff🙂xy'.repeat(200_000);
  expect((await decode(long, 'utf8')) === long).toBe(true);
  expect(await decode('Café au lait', 'latin1')).toBeNull();
  expect(await decode('Café', 'latin1')).toBeNull();
  expect(await decode('\ufeffRent', 'utf16le')).toBeNull();
});
