import fc from 'fast-check';
import { hashBody, hashBodyInSlices } from './sync-hash';

const CODE_UNITS = ['a', '\0', '\\', ';', '9', '2', '\uFFFD', '\uD83D', '\uDC69', '語'];

test('plain text has the SHA-256 of its UTF-8 bytes', () => {
  expect(hashBody('abc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('bodies that UTF-8 or the escape would confuse have different hashes', () => {
  const bodies = ['', '\0', '\uD800', '\uD801', '\uDC00', '\uFFFD', '\\', '\\92;', '\\55296;'];
  expect(new Set(bodies.map(hashBody)).size).toBe(bodies.length);
});

test('hashing in slices gives the same hash wherever a slice ends', async () => {
  const text = fc.string({ unit: fc.constantFrom(...CODE_UNITS), minLength: 8 });
  await fc.assert(
    fc.asyncProperty(text, fc.integer({ min: 4088, max: 4096 }), async (tail, offset) => {
      const body = 'x'.repeat(offset) + tail;
      expect(await hashBodyInSlices(body, async () => {})).toBe(hashBody(body));
    }),
    { seed: 1 },
  );
});
