import { parseShareId, parseShareLink, shareLink } from './shareId';

it.each(['7K10-AB01', ' 7k1o ab0l ', '7KIO–ABOI'])('reads the typed ID "%s"', (text) => {
  expect(parseShareId(text)).toBe('7K10AB01');
});

it.each(['', '7K10AB0', '7K10AB012', '7K10AB0U'])('refuses "%s"', (text) => {
  expect(parseShareId(text)).toBeNull();
});

it('reads only our own QR codes, of the kind asked for', () => {
  expect(parseShareLink('coach', shareLink('coach', '7K10AB01'))).toBe('7K10AB01');
  expect(parseShareLink('coach', shareLink('routine', '7K10AB01'))).toBeNull();
  expect(parseShareLink('coach', 'https://example.com/?code=7K10AB01')).toBeNull();
});
