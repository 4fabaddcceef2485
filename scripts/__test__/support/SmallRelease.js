// A release of a few codes, cut down from FY2027 to keep one example of each irregularity in the official files.

const notes = (kind, ...texts) => `<${kind}>${texts.map((text) => `<note>${text}</note>`).join('\n')}</${kind}>`;
const diag = (name, title, ...inside) => `<diag><name>${name}</name><desc>${title}</desc>\n${inside.join('\n')}</diag>`;
const section = (id, title, ...inside) =>
  `<section id="${id}"><desc>${title} (${id})</desc>\n${inside.join('\n')}</section>`;
const chapter = (name, title, ...inside) =>
  `<chapter><name>${name}</name><desc>${title}</desc>\n${inside.join('\n')}</chapter>`;
const extension = (character, meaning) => `<extension char="${character}">${meaning}</extension>`;
const sevenths = (...inside) => `<sevenChrDef>${inside.join('\n')}</sevenChrDef>`;

const CHAPTERS = [
  chapter(
    2,
    'Neoplasms (C00-D49)',
    notes('notes', '(a)\tFunctional activity.  All neoplasms are classified here'),
    section('C43-C44', 'Skin', diag('C4A', 'Merkel cell carcinoma'), diag('C44', 'Other neoplasm of skin')),
    section('C84', 'Lymphoma', diag('C84', 'Sézary disease', notes('codeAlso', '', 'any fever (R50.81)'))),
  ),
  chapter(
    19,
    'Injury (S00-T88)',
    section(
      'S50-S59',
      'Forearm',
      diag(
        'S52',
        'Fracture of forearm',
        notes('useAdditionalCode', 'code to identify:', 'infection', 'retained foreign body (Z18.-)'),
        notes('useAdditionalCode', 'external cause code'),
        notes('excludes1', 'traumatic amputation (S58.-)', 'wrist &amp; hand (S62.-)'),
        sevenths(
          extension('A', 'closed'),
          extension('B', 'open type I'),
          '<note>\topen NOS</note>',
          extension('S', 'sequela'),
        ),
        diag('S52.0', 'Torus fracture', sevenths(extension('A', 'initial'), extension('S', 'sequela'))),
        diag('S52.9', 'Fracture of forearm, unspecified'),
      ),
    ),
    section('T20-T32', 'Burns', notes('includes', 'scalds')),
    section('T30-T32', 'Burns by extent', diag('T31', 'Burns by extent')),
    section('T33-T34', 'Frostbite', diag('T33', 'Superficial frostbite'), diag('T34', 'Frostbite with necrosis')),
  ),
];

const tabularXml = (chapters, year) => `<?xml version="1.0" encoding="utf-8"?>
<ICD10CM.tabular>
<version>${year}</version>
${chapters.join('\n')}
</ICD10CM.tabular>
`;

export const TABULAR_XML = tabularXml(CHAPTERS, 2027);

export const ORDER_ROWS = [
  ['C4A', 1, 'Merkel cell carcinoma'],
  ['C44', 1, 'Other neoplasm of skin'],
  ['C84', 1, 'Sezary disease'],
  ['S52', 0, 'Fracture of forearm'],
  ['S520', 0, 'Torus fracture'],
  ['S520XXA', 1, 'Torus fracture, initial'],
  ['S529', 0, 'Fracture of forearm, unspecified'],
  ['S529XXA', 1, 'Fracture of forearm, unspecified, closed'],
  ['S529XXB', 1, 'Fracture of forearm, unspecified, open type I'],
  ['T31', 1, 'Burns by extent'],
  ['T33', 1, 'Superficial frostbite'],
  ['T34', 1, 'Frostbite with necrosis'],
];

export const orderText = (rows) =>
  rows
    .map(([code, billable, longDesc], index) => {
      const number = String(index + 1).padStart(5, '0');
      return `${number} ${code.padEnd(7)} ${billable} ${longDesc.slice(0, 60).padEnd(60)} ${longDesc}\r\n`;
    })
    .join('');

export const ORDER_TEXT = orderText(ORDER_ROWS);

/** The texts of a release's two files, from `{code: title}` in Tabular order. A title may be `[title, inclusion term]`. */
export function releaseOf(titles, year = 2027) {
  const codes = Object.keys(titles).map((code) => code.replace('.', ''));
  const wordings = Object.values(titles).map((title) => [title].flat());
  const diags = codes.map((code, at) => diag(code, wordings[at][0], notes('inclusionTerm', ...wordings[at].slice(1))));
  return {
    order: orderText(codes.map((code, at) => [code, Number(!codes[at + 1]?.startsWith(code)), wordings[at][0]])),
    tabular: tabularXml([chapter(1, 'All', section('A00-Z99', 'All', ...diags))], year),
  };
}
