/** How far each way of reading a typed word is trusted, where the word itself is 1. */
export const TRUST = {
  // The lexicon's reading of words that the code set has too. Where it has none of them, the reading is all there is.
  reading: 0.92,
  // The same for a phrase, which says more than its words do one by one.
  phrase: 0.96,
  // A broader site than the typed one, and each still broader.
  broader: 0.85,
  laterBroader: 0.97,
  // Each further reading or guess, against the one before it.
  laterReading: 0.94,
  laterGuess: 0.93,
  // A lexicon phrase typed in another order.
  reordered: 0.97,
  // A lexicon word that only looks related to a word of the code set: "init" is not "initiate".
  relative: 0.9,
  // The start of a word, and a whole word taken as the start of another: "ear" for "early".
  prefix: 0.95,
  longShot: 0.6,
};

/** How much a typed word counts in the query. An ordinary one has `base` plus its rarity, of 1 to 9. */
export const WEIGHT = {
  base: 3,
  // When a word has to be left out, better "familial" than "ichthyosis".
  adjective: 0.85,
  condition: 1.2,
  // "Left" and "2" are as often unsaid as said, however rare they are.
  qualifier: 4,
  // "Disease" and "type"; "other" and "unspecified".
  light: 1.5,
  residual: 2,
  // A word after "without", and one after "with" or "due to", which is not the main condition.
  absent: 0.6,
  added: 0.7,
  // The most for a word after "on": "diabetes on insulin" is no gestational diabetes, though only that title has both.
  treatment: 4,
  // An abbreviation of many words must not drown the word beside it. "History" has this much, as it changes the chapter.
  most: 16,
};

/** How well a code's name covers a typed word, where the same word is 1. */
export const LEVEL = {
  // Another part of speech, or a rare completion of a prefix.
  relative: 0.88,
  // Found only in another name of the code, or in an ancestor's.
  context: 0.6,
  // Some words of a reading, times the square of their share; under `least` they are no match.
  partOfReading: 0.7,
  least: 0.15,
  // A code that does not mention X half agrees with "without X".
  unsaid: 0.5,
};

/** What a word of a code's name costs when it was not typed. An ordinary one costs `base` plus its rarity. */
export const COST = {
  base: 3,
  light: 1,
  // Dearer than "unspecified", which is free, and cheaper than any stated detail.
  other: 2.5,
  // Added for "history", "newborn" and the like.
  setting: 6,
  // Shares of the cost, by the word's role.
  added: 1.5,
  open: 0.25,
  negated: 0.03,
  otherChoice: 0.35,
  noChoice: 0.8,
  // A word in parentheses is free when it is not typed, and earns this share when it is.
  optional: 0.7,
};

/** A code's score is the share of the query that it covers, from 0 to 1, with these added or taken off. */
export const SCORE = {
  // For the share of its name that the query explains. The cushion spares a one-word name from losing all to one more.
  fit: 0.45,
  fitCushion: 2,
  // A title beats an inclusion term, and a code's own term beats an ancestor's.
  alias: 0.02,
  aliasTitle: 0.05,
  inherited: 0.005,
  // An ancestor's term for "ankle, foot or toe" is only partly each descendant's.
  sharedAlias: 0.1,
  // A plain child that drops a typed word of its heading's title may be about the heading's other half.
  lostWord: 0.03,
  // The share of its lead that a heading passes to a child: beside a plain one, and where there is none.
  toRarerChild: 0.15,
  toEqualChild: 0.7,
  toTypedVariant: 0.8,
  // For leaving out the condition itself: in favor of its site or context, and in favor of a word that describes it.
  subject: 0.35,
  subjectAlone: 0.08,
  // For naming another site than the typed one, and a broader one.
  otherSite: 0.25,
  broaderSite: 0.16,
  // For answering the lexicon's reading of a phrase, which fits its code exactly, but not the word typed beside it.
  rephrasedInPart: 0.1,
  // For a code of pregnancy, a newborn, an injury or a procedure, when no typed word points there.
  setting: 0.12,
  // For the heading, or the other side, of a code that is listed above.
  repeat: 0.15,
  // A detail that no code names belongs under "other", not "unspecified".
  other: 0.05,
  // A heading cannot go on a claim.
  heading: 0.13,
  // More than any two other scores differ.
  contradiction: 2,
  // A code that covers this much less than the first is not listed.
  shown: 0.45,
  // Beside a code that has every word, one that lacks some is listed only if it scores this close.
  near: 0.25,
};
