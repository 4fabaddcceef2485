import fc from 'fast-check';
import {sha256} from '../../../scripts/support/DatabaseFile.js';
import {sha256OfText} from '../../datasets/refresh/Sha256.js';

const expectSameAsNode = async (text) => expect(await sha256OfText(text)).toBe(sha256(text));

test('agrees with node:crypto at every length around a block and a slice', async () => {
  for (const start of [0, 8100]) {
    for (let length = start; length < start + 200; length++) {
      await expectSameAsNode('x'.repeat(length));
    }
  }
});

test('agrees with node:crypto on any text', () =>
  fc.assert(fc.asyncProperty(fc.fullUnicodeString({size: 'large'}), expectSameAsNode), {seed: 256}));

test('lets timers run during a long text, and can be cancelled', async () => {
  const text = 'Sézary disease '.repeat(5000);
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 30));
  const timer = jest.fn();
  setTimeout(timer, 0);

  await expectSameAsNode(text);
  expect(timer).toHaveBeenCalled();
  const cancel = () => {
    throw new Error('Cancelled');
  };
  await expect(sha256OfText(text, cancel)).rejects.toThrow('Cancelled');
  clock.mockRestore();
});
