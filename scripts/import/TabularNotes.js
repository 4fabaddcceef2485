import {INSTRUCTION_KINDS, NOTE_KINDS} from '../../js/codes/NoteKinds.js';
import {childrenNamed, textOf} from './XmlTree.js';

const STRUCTURE = ['name', 'desc', 'sectionIndex', 'section', 'diag'];

// A <note> here continues the <extension> before it.
const seventhCharacterLines = (definition) =>
  definition.children
    .filter((child) => textOf(child))
    .map((child) => (child.name === 'extension' ? `\n${child.attributes.char} - ` : '; ') + textOf(child))
    .join('')
    .trim();

// H54.8's table, as a line for each of its rows.
function visualImpairmentLines(table) {
  const [header, ...rows] = table.children;
  const lines = rows.map((row) => {
    const cell = (limit) =>
      childrenNamed(row, 'visRange')
        .map((range) => textOf(range, limit, 'value'))
        .filter(Boolean)
        .join(', ');
    const headedCell = (limit) => `${textOf(header, 'visRange', limit, 'heading')} ${cell(limit)}`;
    // A row with one cell spans both columns.
    const acuity = cell('visMin') ? `${headedCell('visMax')}. ${headedCell('visMin')}` : cell('visMax');
    return `${textOf(row, 'value')} - ${acuity}`;
  });
  return [`${textOf(header, 'heading')} - ${textOf(header, 'visRange', 'heading')}:`, ...lines].join('\n');
}

function textsOf(container) {
  if (container.name === 'sevenChrDef') {
    return [seventhCharacterLines(container)];
  }
  if (container.name === 'visualImpairment') {
    return [visualImpairmentLines(container)];
  }
  const lines = container.children.map((note) => textOf(note)).filter(Boolean);
  return INSTRUCTION_KINDS.includes(container.name) ? [lines.join('\n')] : lines;
}

/** The notes that stand on a chapter, block or code, as `[kind, ...texts]` for each container, in printed order. */
export function notesOf(element, owner) {
  return element.children
    .filter((child) => !STRUCTURE.includes(child.name))
    .map((container) => {
      if (!NOTE_KINDS.includes(container.name)) {
        throw new Error(`${owner} has <${container.name}>, a kind of note that the app does not know`);
      }
      return [container.name, ...textsOf(container).filter(Boolean)];
    })
    .filter((note) => note.length > 1);
}
