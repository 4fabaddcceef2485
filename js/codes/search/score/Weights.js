// Every weight is a cost, and the lowest sum wins. One is about what a common word costs to leave out.

/** A typed word that the name lacks, by its kind. A telling word costs more the rarer it is. */
export const OMITTED = {
  content: 1,
  site: 0.45,
  qualifier: 0.55,
  side: 0.25,
  denied: 0.15,
  light: 0.08,
  rarity: 0.08,
  /** More for the noun that the others describe: the scabies of "crusted scabies". */
  noun: 0.15,
  /** And more for a word that the Index codes by itself: the sepsis of "neutropenic sepsis". */
  condition: 0.3,
  frame: 0.3,
  drug: 0.6,
};

/** A word that the name needs and nobody typed, by its role. */
export const ASSUMED = {
  lead: 1.2,
  content: 0.9,
  site: 0.66,
  part: 0.13,
  setting: 1.6,
  qualifier: 0.7,
  side: 1.2,
  residual: 0.3,
  light: 0.02,
};

/** A typed word that is matched as something else. */
export const READING = {
  /** As another form of itself, as a nonessential modifier, or in the code's title. */
  form: 0.03,
  synonym: 0.1,
  broader: 0.25,
  guess: 0.25,
  /** Only by a heading above the code, or by some code below it. */
  family: 0.2,
  /** By the Index's "specified site NEC". */
  anySite: 0.7,
};

export const SCORE = {
  conflict: 2,
  /** No word that names a condition is matched. */
  noSubject: 1,
  /** Untyped words cost in full up to this, and this share beyond. */
  firstAssumed: 1,
  furtherAssumed: 0.4,
  /** Each time that neighbours in the name were typed apart. */
  order: 0.004,
  /** The name's source, in the order of SOURCES: the Index comes first. */
  source: [0.02, 0, 0.045, 0.01, 0.02, 0.06],
  seeAlso: 0.1,
  /** A histology at a site outside the part of the Neoplasm Table that the Index sends it to. */
  otherSite: 0.35,
  /** Each typed word that the code's own title lacks. One that it has only in looser words than the name costs this share of the difference. */
  unconfirmed: 0.035,
  confirmedShare: 0.1,
  heading: 0.15,
  /** The most that it costs to pick a code below a heading that has all the words. */
  unsettled: 0.4,
  /** Reading some clauses as several conditions, where one name nearly has them all. */
  split: 0.8,
  /** A code that lacks a word which the best has is listed only if it costs at most this much more. */
  listed: 1.4,
};

// About a screenful of codes, since a code has several names.
const FEW_MATCHES = 24;

/** A short list has room for what is further off. */
export const marginFor = (matches) => SCORE.listed * (matches.length < FEW_MATCHES ? 2 : 1);
