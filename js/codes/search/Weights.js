/** How far each way of reading a typed word is trusted, where the word itself is 1. */
export const TRUST = {
  reading: 0.92,
  onlyReading: 1,
  laterReading: 0.94,
  prefix: 0.95,
  prefixOfWord: 0.6,
  laterGuess: 0.93,
};

export const LEVEL = {
  relative: 0.88,
  context: 0.6,
  partReading: 0.7,
  unsaid: 0.5,
};

export const WEIGHT = {
  base: 3,
  light: 1.5,
  qualifier: 4,
  negated: 0.6,
  most: 16,
};

export const COST = {
  base: 3,
  light: 1,
  other: 2.5,
  unspecified: 0.1,
  added: 1.2,
  open: 0.15,
  negated: 0.03,
  setting: 6,
  seventh: 0.01,
};

export const SCORE = {
  fit: 0.4,
  fitCushion: 2,
  alias: 0.02,
  inherited: 0.005,
  heading: 0.05,
  contradiction: 1,
  reach: 0.35,
  shown: 0.45,
};
