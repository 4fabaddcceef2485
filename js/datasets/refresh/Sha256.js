/* eslint-disable no-bitwise */
/* global TextEncoder */
import {yieldToEventLoop} from '../../storage/YieldToEventLoop.js';

const BLOCK_BYTES = 64;
const SLICE_BYTES = 16 * BLOCK_BYTES;

function firstPrimes(count) {
  const primes = [];
  for (let candidate = 2; primes.length < count; candidate++) {
    if (primes.every((prime) => candidate % prime !== 0)) {
      primes.push(candidate);
    }
  }
  return primes;
}

// FIPS 180-4 defines its constants as the first 32 bits of the fractions of roots of primes.
const fractionBits = (root) => ((root % 1) * 2 ** 32) | 0;
const INITIAL_STATE = firstPrimes(8).map(Math.sqrt).map(fractionBits);
const ROUND_CONSTANTS = firstPrimes(64).map(Math.cbrt).map(fractionBits);

// Without a JIT a call costs more than a rotation, so each function of the standard is written out: the right shifts
// of its rotations nested in one term, and the left shifts in the other. Unrolling and lookup tables measured no faster.
function absorb(state, words, bytes) {
  const constants = ROUND_CONSTANTS;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  for (let at = 0; at < bytes.length;) {
    for (let round = 0; round < 16; round++, at += 4) {
      words[round] = view.getInt32(at);
    }
    for (let round = 16; round < 64; round++) {
      const x = words[round - 15];
      const y = words[round - 2];
      const mixedX = ((x ^ ((x ^ (x >>> 11)) >>> 4)) >>> 3) ^ ((x ^ (x << 11)) << 14);
      const mixedY = ((y ^ ((y ^ (y >>> 2)) >>> 7)) >>> 10) ^ ((y ^ (y << 2)) << 13);
      words[round] = (words[round - 16] + mixedX + words[round - 7] + mixedY) | 0;
    }
    let a = state[0];
    let b = state[1];
    let c = state[2];
    let d = state[3];
    let e = state[4];
    let f = state[5];
    let g = state[6];
    let h = state[7];
    for (let round = 0; round < 64; round++) {
      const mixedE = ((e ^ ((e ^ (e >>> 14)) >>> 5)) >>> 6) ^ ((e ^ ((e ^ (e << 5)) << 14)) << 7);
      const mixedA = ((a ^ ((a ^ (a >>> 9)) >>> 11)) >>> 2) ^ ((a ^ ((a ^ (a << 11)) << 9)) << 10);
      const sum = h + mixedE + (g ^ (e & (f ^ g))) + constants[round] + words[round];
      const majority = (a & b) | (c & (a | b));
      h = g;
      g = f;
      f = e;
      e = (d + sum) | 0;
      d = c;
      c = b;
      b = a;
      a = (sum + mixedA + majority) | 0;
    }
    state[0] += a;
    state[1] += b;
    state[2] += c;
    state[3] += d;
    state[4] += e;
    state[5] += f;
    state[6] += g;
    state[7] += h;
  }
}

function padded(rest, totalBytes) {
  const blocks = new Uint8Array(rest.length < BLOCK_BYTES - 8 ? BLOCK_BYTES : 2 * BLOCK_BYTES);
  blocks.set(rest);
  blocks[rest.length] = 0x80;
  const view = new DataView(blocks.buffer);
  view.setUint32(blocks.length - 8, Math.floor((totalBytes * 8) / 2 ** 32));
  view.setUint32(blocks.length - 4, totalBytes * 8);
  return blocks;
}

/**
 * Resolves to the SHA-256, in hex, of the text as UTF-8. A phone has no hash of its own, so this pauses every
 * millisecond, and can fill the gaps in other work. `onPause()` cancels by throwing.
 */
export const sha256OfText = (text, onPause = () => {}) => sha256OfBytes(new TextEncoder().encode(text), onPause);

async function sha256OfBytes(bytes, onPause) {
  const state = Int32Array.from(INITIAL_STATE);
  const words = ROUND_CONSTANTS.map(() => 0);
  const wholeBlocks = bytes.subarray(0, bytes.length - (bytes.length % BLOCK_BYTES));
  let resumedAt = Date.now();
  for (let at = 0; at < wholeBlocks.length; at += SLICE_BYTES) {
    absorb(state, words, wholeBlocks.subarray(at, at + SLICE_BYTES));
    if (Date.now() !== resumedAt) {
      onPause();
      await yieldToEventLoop();
      resumedAt = Date.now();
    }
  }
  absorb(state, words, padded(bytes.subarray(wholeBlocks.length), bytes.length));
  return Array.from(state, (word) => (word >>> 0).toString(16).padStart(8, '0')).join('');
}
