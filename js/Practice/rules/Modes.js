/** `section` is the part of the question bank that a mode draws from; without one it draws from all of them. */
export const MODES = {
  quick: {count: 10, section: 'drill'},
  sequencing: {count: 8, section: 'sequencing'},
  guidelines: {count: 10, section: 'guidelines'},
  case: {count: 5, section: 'case'},
  mock: {count: 60, fewestPerSection: 5, timeLimitSec: 90 * 60, withholdsFeedback: true},
  topic: {count: 10},
};
