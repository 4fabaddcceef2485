import {INSTRUCTION_KINDS} from '../codes/NoteKinds.js';

/**
 * Gathers one level's notes as the Tabular List prints them: `{kind, lead, items}`. Only an instruction has a `lead`,
 * the words that run on from its label, and each instruction stands alone.
 */
export function groupNotes(notes) {
  const groups = [];
  for (const {kind, text} of notes) {
    const lines = text.split('\n');
    const previous = groups[groups.length - 1];
    if (INSTRUCTION_KINDS.includes(kind)) {
      groups.push({kind, lead: lines[0], items: lines.slice(1)});
    } else if (previous?.kind === kind) {
      previous.items.push(...lines);
    } else {
      groups.push({kind, lead: '', items: lines});
    }
  }
  return groups;
}
