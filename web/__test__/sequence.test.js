import {touchDown} from './support/Finger.js';
import {asLearner} from './support/Learner.js';
import {eventually, openApp} from './support/OpenApp.js';

async function openSequence(device) {
  const app = await openApp(device);
  const learner = asLearner(app);
  await learner.start('sequencing');
  await app.gone('tap-shield');
  return {app, learner};
}

/** The options from top to bottom, wherever the list has moved them. */
const drawn = (app) =>
  app
    .id('option-text')
    .evaluateAll((texts) =>
      texts.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((text) => text.innerText),
    );

const gripTops = (app) => app.id(/^drag-/).evaluateAll((grips) => grips.map((grip) => grip.getBoundingClientRect().y));

/** Touches a grip, moves to each of `distances` below it, and ends, all without a pause. */
async function strike(app, place, {distances = [], end = 'touchEnd'}) {
  const box = await app.id(`drag-${place}`).boundingBox();
  const at = (distance) => [{x: box.x + box.width / 2, y: box.y + box.height / 2 + distance}];
  const session = await app.context.newCDPSession(app.page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await Promise.all([
    send('touchStart', at(0)),
    ...distances.map((each) => send('touchMove', at(each))),
    send(end, []),
  ]);
}

test('a swipe beside a grip, and then a tap on it, moves nothing, and the order shown is the one recorded', async () => {
  const {app} = await openSequence();
  await app.tap('move-down-0');
  const [order, tops] = [await drawn(app), await gripTops(app)];
  const swipe = await touchDown(app.id('drag-0'), {below: -34});
  await swipe.move(0, 120);
  await swipe.lift();
  const tap = await touchDown(app.id('drag-0'));
  await tap.hold(300);
  await tap.lift();
  await app.id('submit').tap({trial: true});
  expect([await drawn(app), await gripTops(app)]).toEqual([order, tops]);
  await app.tap('submit');
  await app.shows('quiz-screen', ['Your answer', ...order.map((text, place) => `${place + 1}. ${text}`)].join('\n'));
});

test('no flick or cancelled touch leaves a row held, so the next drag moves the row under the finger', async () => {
  const {app, learner} = await openSequence();
  for (const touch of [{}, {distances: [60]}, {distances: [40, 200]}, {distances: [-90]}, {end: 'touchCancel'}]) {
    await strike(app, 0, touch);
    await app.id('drag-1').tap({trial: true});
    const [first, second, third, ...rest] = await drawn(app);
    await learner.dragBelowNext(1);
    await eventually(async () => expect(await learner.listed()).toEqual([first, third, second, ...rest]));
    expect(await drawn(app)).toEqual([first, third, second, ...rest]);
  }
  expect(app.complaints).toEqual([]);
});

test('a swipe on a code scrolls the page, and reorders nothing', async () => {
  const {app, learner} = await openSequence({width: 320, height: 568, textScale: 2});
  const before = await learner.listed();
  const scrolled = () => app.id(/^question-/).evaluate((page) => page.scrollTop);
  const finger = await touchDown(app.id('option-text').first());
  const from = await scrolled();
  await finger.move(0, -120);
  await finger.lift();
  await eventually(async () => expect(await scrolled()).toBeGreaterThan(from + 60));
  expect(await learner.listed()).toEqual(before);
});

test('on a small phone the verdict comes into view, with the labelled right order beneath it', async () => {
  const {app, learner} = await openSequence({width: 360, height: 640});
  await learner.choose(false);
  await app.tap('submit');
  await eventually(async () => {
    const parts = [app.id(/^question-/), app.id('feedback'), app.page.getByText('Correct answer')];
    const [page, verdict, label] = await Promise.all(parts.map((part) => part.boundingBox()));
    expect(verdict.y).toBeGreaterThanOrEqual(page.y - 1);
    expect(label.y).toBeGreaterThan(verdict.y);
    expect(label.y).toBeLessThan(page.y + page.height);
  });
});
