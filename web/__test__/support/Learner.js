import questionsFile from '../../../json/questions.json';
import {touchDown} from './Finger.js';
import {eventually} from './OpenApp.js';

export const {records: bank, topics} = questionsFile;

const rightTexts = (question) =>
  (question.correctOrder ?? [question.correctIndex]).map((index) => question.options[index]);

/** What a learner does in the app that `openApp` gave. The key comes from the question file, never from the app. */
export function asLearner(app) {
  const listed = () => app.id('option-text').allInnerTexts();

  async function question() {
    const testID = await app.id(/^question-/).getAttribute('data-testid');
    const found = bank.find(({id}) => `question-${id}` === testID);
    return {...found, right: rightTexts(found)};
  }

  async function place() {
    const [number, total] = (await app.text('quiz-place')).match(/\d+/g).map(Number);
    return {number, total};
  }

  async function arrange(texts) {
    for (const [target, text] of texts.entries()) {
      for (let from = (await listed()).indexOf(text); from > target; from--) {
        await app.tap(`move-up-${from}`);
        await eventually(async () => expect((await listed())[from - 1]).toBe(text));
      }
    }
  }

  async function dragBelowNext(row) {
    await app.gone('tap-shield');
    const {height} = await app.id(`sequence-row-${row + 1}`).boundingBox();
    const finger = await touchDown(app.id(`drag-${row}`));
    await finger.move(0, height);
    await finger.hold(200);
    await finger.lift();
  }

  async function choose(rightly) {
    const {kind, right} = await question();
    if (kind !== 'sequence') {
      await app.tap(`option-${(await listed()).findIndex((text) => (text === right[0]) === rightly)}`);
    } else if (rightly) {
      await arrange(right);
    } else {
      // A sequence never starts in the right order, so a code that is moved and put back answers it wrongly.
      const [first, second] = await listed();
      await arrange([second]);
      await arrange([first]);
    }
  }

  /** Answers the question on the screen, and moves on from it. */
  async function answer(rightly) {
    const {id} = await question();
    const isMock = (await app.id('timer').count()) > 0;
    await choose(rightly);
    await app.tap('submit');
    if (!isMock) {
      await app.shows('feedback', rightly ? /^Correct/ : /^Incorrect/);
      await app.tap('next');
    }
    await app.gone(`question-${id}`);
  }

  async function start(mode, sections = []) {
    await app.tap('tab-practice');
    await app.tap(`mode-${mode}`);
    for (const section of sections) {
      await app.tap(`section-${section}`);
    }
    await app.tap('start-quiz');
    await app.shows('quiz-place', 'Question 1 of');
  }

  /** Answers all that is left, rightly where `isRight(question, number)`, and stops at the result. */
  async function finish(isRight) {
    const {number: first, total} = await place();
    for (let number = first; number <= total; number++) {
      await answer(isRight(await question(), number));
    }
    await app.id('result-score').waitFor();
  }

  async function takeQuiz(mode, rightAnswers) {
    await start(mode);
    await finish((_, number) => number <= rightAnswers);
    await app.tap('result-done');
  }

  async function quit() {
    await app.tap('quit');
    await app.tap('quit-dialog-confirm');
    await app.gone('quiz-screen');
  }

  return {listed, question, place, arrange, dragBelowNext, choose, answer, start, finish, takeQuiz, quit};
}
