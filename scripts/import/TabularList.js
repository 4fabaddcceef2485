import {undotted} from '../../js/codes/CodeText.js';
import {notesOf} from './TabularNotes.js';
import {childrenNamed, parseReleaseXml, textOf} from './XmlTree.js';

function* codesUnder(element, inheritedMeanings) {
  for (const diag of childrenNamed(element, 'diag')) {
    const name = textOf(diag, 'name');
    const extensions = childrenNamed(diag, 'sevenChrDef').flatMap((list) => childrenNamed(list, 'extension'));
    const meanings =
      extensions.length > 0
        ? new Map(extensions.map((extension) => [extension.attributes.char, textOf(extension)]))
        : inheritedMeanings;
    yield {code: undotted(name), title: textOf(diag, 'desc'), notes: notesOf(diag, name), meanings};
    yield* codesUnder(diag, meanings);
  }
}

const groupOf = (element, name) => ({name, title: textOf(element, 'desc'), notes: notesOf(element, name)});

// The XML lists blocks flat. One without codes holds the blocks after it that fall within its range.
function* groupsOf(chapter) {
  const chapterName = textOf(chapter, 'name');
  yield groupOf(chapter, chapterName);
  let holders = [];
  for (const section of childrenNamed(chapter, 'section')) {
    const name = section.attributes.id ?? '';
    const firstCode = textOf(section, 'diag', 'name') || undefined;
    holders = holders.filter((range) => name.slice(0, 3) <= range.slice(-3));
    yield {...groupOf(section, name), parent: holders.at(-1) ?? chapterName, firstCode};
    if (!firstCode) {
      holders.push(name);
    }
  }
}

/** The Tabular List's XML → its fiscal year, its chapters and blocks, and its codes, all in printed order. */
function parseTabularList(text) {
  const {root, year} = parseReleaseXml(text, 'ICD10CM.tabular');
  const chapters = childrenNamed(root, 'chapter');
  const sections = chapters.flatMap((chapter) => childrenNamed(chapter, 'section'));
  return {
    year,
    groups: chapters.flatMap((chapter) => [...groupsOf(chapter)]),
    codes: sections.flatMap((section) => [...codesUnder(section, new Map())]),
  };
}

export const tabularFormat = {
  role: 'Tabular List',
  usualName: 'icd10cm-tabular-YEAR.xml',
  namePattern: /^icd10cm[-_]tabular(?!.*addenda).*\.xml$/i,
  parse: parseTabularList,
};
