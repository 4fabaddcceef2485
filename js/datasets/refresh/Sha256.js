/* eslint-disable no-bitwise */
/* global TextEncoder */
import {yieldToEventLoop} from '../YieldToEventLoop.js';

const BLOCK_BYTES = 64;
const SLICE_BYTES = 128 * BLOCK_BYTES;
const MS_BETWEEN_PAUSES = 24;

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

// Rotations are written out, because without a JIT a call costs more than the rotation.
function absorb(state, bytes) {
  const constants = ROUND_CONSTANTS;
  const words = constants.map(() => 0);
  for (let at = 0; at < bytes.length;) {
    let a = state[0];
    let b = state[1];
    let c = state[2];
    let d = state[3];
    let e = state[4];
    let f = state[5];
    let g = state[6];
    let h = state[7];
    for (let round = 0; round < 64; round++) {
      let word;
      if (round < 16) {
        word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
        at += 4;
      } else {
        const x = words[round - 15];
        const y = words[round - 2];
        const mixedX = ((x >>> 7) | (x << 25)) ^ ((x >>> 18) | (x << 14)) ^ (x >>> 3);
        const mixedY = ((y >>> 17) | (y << 15)) ^ ((y >>> 19) | (y << 13)) ^ (y >>> 10);
        word = (words[round - 16] + mixedX + words[round - 7] + mixedY) | 0;
      }
      words[round] = word;
      const mixedE = ((e >>> 6) | (e << 26)) ^ ((e >>> 11) | (e << 21)) ^ ((e >>> 25) | (e << 7));
      const mixedA = ((a >>> 2) | (a << 30)) ^ ((a >>> 13) | (a << 19)) ^ ((a >>> 22) | (a << 10));
      const sum = h + mixedE + (g ^ (e & (f ^ g))) + constants[round] + word;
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
 * Resolves to the SHA-256, in hex, of the text as UTF-8. A phone has no hash of its own, so this pauses often for
 * the screen's sake. `onProgress(share)` precedes each pause, and cancels by throwing.
 */
export async function sha256OfText(text, onProgress = () => {}) {
  const bytes = new TextEncoder().encode(text);
  const state = Int32Array.from(INITIAL_STATE);
  const wholeBlocks = bytes.subarray(0, bytes.length - (bytes.length % BLOCK_BYTES));
  let resumedAt = Date.now();
  for (let at = 0; at < wholeBlocks.length; at += SLICE_BYTES) {
    absorb(state, wholeBlocks.subarray(at, at + SLICE_BYTES));
    if (Date.now() - resumedAt >= MS_BETWEEN_PAUSES) {
      onProgress(at / bytes.length);
      await yieldToEventLoop();
      resumedAt = Date.now();
    }
  }
  absorb(state, padded(bytes.subarray(wholeBlocks.length), bytes.length));
  return Array.from(state, (word) => (word >>> 0).toString(16).padStart(8, '0')).join('');
}
