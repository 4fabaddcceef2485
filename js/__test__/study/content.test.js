import {splitAtCodes} from '../../codes/CodeMentions.js';
import {undotted} from '../../codes/CodeText.js';
import {validateDataset} from '../../datasets/Kinds.js';
import {QUESTION_SECTIONS} from '../../datasets/QuestionsKind.js';
import {lessons, questions} from '../practice/support/Content.js';
import {openBundled} from '../support/TestDatabase.js';

const KIND_OF_SECTION = {drill: 'single', guidelines: 'single', sequencing: 'sequence', case: 'case'};

const codesIn = (text) => splitAtCodes(text).flatMap(({code, lastCode}) => [code, lastCode].filter(Boolean));
const rightOptions = ({kind, options, correctIndex}) => (kind === 'sequence' ? options : [options[correctIndex]]);
const idsWhere = ({records}, isFaulty) => records.filter(isFaulty).map(({id}) => id);
const countWith = (field, value) => questions.records.filter((question) => question[field] === value).length;

/** "id: code" for each code in a record's texts that is not among `allowed`. */
const strays = ({records}, textsOf, allowed) =>
  records.flatMap((record) =>
    textsOf(record)
      .flatMap(codesIn)
      .filter((code) => !allowed.has(code))
      .map((code) => `${record.id}: ${code}`),
  );

let existing, billable;
beforeAll(async () => {
  const rows = await (await openBundled()).query('SELECT code, billable FROM code');
  existing = new Set(rows.map((row) => row.code));
  billable = new Set(rows.filter((row) => row.billable).map((row) => row.code));
});

test.each([lessons, questions])(
  'the $kind have the shape that the app installs, and say who wrote them',
  async (file) => {
    await validateDataset(file);
    expect(file.origin).toMatch(/^Model-written; not reviewed by a certified coder/);
  },
);

test('both files list the same 16 or more topics, in about four subject areas', () => {
  expect(lessons.topics).toEqual(questions.topics);
  expect(questions.topics.length).toBeGreaterThanOrEqual(16);
  expect([3, 4, 5]).toContain(new Set(questions.topics.map(({section}) => section)).size);
});

test.each(questions.topics)('$id has a lesson of 5 to 10 points with a worked example, and 12 questions', ({id}) => {
  const {bodyMarkdown} = lessons.records.find(({topicId}) => topicId === id);
  const [points, example] = bodyMarkdown.split('## Worked example');
  expect([5, 6, 7, 8, 9, 10]).toContain(points.match(/^- /gm).length);
  expect(codesIn(example)).not.toEqual([]);
  expect(countWith('topicId', id)).toBeGreaterThanOrEqual(12);
});

test('there are 192 or more different questions, and 32 or more in each section', () => {
  const wordings = new Set(questions.records.map(({scenario, stem}) => `${scenario} ${stem}`));
  expect(wordings.size).toBe(questions.records.length);
  expect(wordings.size).toBeGreaterThanOrEqual(192);
  expect(QUESTION_SECTIONS.filter((section) => countWith('section', section) < 32)).toEqual([]);
  expect(idsWhere(questions, ({section, kind}) => KIND_OF_SECTION[section] !== kind)).toEqual([]);
});

test('each rationale cites a guideline or the Tabular List', () => {
  expect(
    idsWhere(questions, ({rationale}) => !/Guidelines? (I|II|III|IV)\b|Appendix I|Tabular/.test(rationale)),
  ).toEqual([]);
});

test('a code that does not exist appears only as a wrong option', () => {
  const textsOf = (question) => [question.scenario ?? '', question.stem, question.rationale, ...rightOptions(question)];
  expect(strays(questions, textsOf, existing)).toEqual([]);
  expect(strays(lessons, ({bodyMarkdown}) => [bodyMarkdown], existing)).toEqual([]);
  expect(idsWhere(questions, ({relatedCodes}) => relatedCodes.some((code) => !existing.has(undotted(code))))).toEqual(
    [],
  );
});

test('a code given as the one to report is billable, unless the stem asks for a category', () => {
  const reported = (question) => (/\bcategory\b/i.test(question.stem) ? [] : rightOptions(question));
  expect(strays(questions, reported, billable)).toEqual([]);
  expect(strays(lessons, ({bodyMarkdown}) => bodyMarkdown.match(/^\d\. \*\*.+?\*\*/gm), billable)).toEqual([]);
});

test('no text leans on the order of the options, which are shuffled', () => {
  const byPlace = /\b(of the above|(option|choice|answer) [A-E1-5]\b|(first|second|third|last) (option|choice|answer))/;
  expect(idsWhere(questions, ({options, rationale}) => byPlace.test([...options, rationale].join('\n')))).toEqual([]);
});
