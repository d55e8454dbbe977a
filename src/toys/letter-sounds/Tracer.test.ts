import { glyphOf } from './strokes/glyph';
import { Tracer } from './Tracer';
import { FINGER_WIDTH } from './tracing';

const EVENTS = ['began', 'rubbed', 'strayed', 'lifted', 'woke', 'tickled'];

function onBoard(text, inOrder = false) {
  const glyph = glyphOf(text);
  const events = Object.fromEntries(EVENTS.map((name) => [name, jest.fn()]));
  const tracer = new Tracer(glyph, inOrder, events);
  const follow = (line) => {
    const grip = tracer.press(line[0], FINGER_WIDTH);
    line.forEach(grip.move);
    grip.lift();
  };
  return { strokes: glyph.strokes, events, tracer, follow, now: tracer.state.getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the dot along every stroke in school order, then waits at the start', () => {
  const { strokes, tracer, now } = onBoard('あ');
  tracer.hintAfter(0);
  jest.runAllTimers();
  const way = now().route.map(({ x, y }) => ({ x, y }));
  const visits = strokes
    .flat()
    .map((point) => way.findIndex(({ x, y }) => x === point.x && y === point.y));
  expect(visits[0]).toBe(0);
  expect(visits).toEqual([...visits].sort((a, b) => a - b));
  expect(way.at(-1)).toEqual(strokes[0][0]);
});

it('lets two fingers share a letter without joining them by a line', () => {
  const { strokes, tracer, now } = onBoard('l');
  const [top, bottom] = [strokes[0][0], strokes[0].at(-1)];
  const grips = [tracer.press(top, FINGER_WIDTH), tracer.press(bottom, FINGER_WIDTH)];
  expect(now().isAwake).toBe(false);
  grips.forEach((grip) => grip.move({ x: top.x, y: (top.y + bottom.y) / 2 }));
  expect(now().isAwake).toBe(true);
});

it('only rustles off the stroke that is due, and then shows that stroke once', () => {
  const { strokes, events, follow, now } = onBoard('こ', true);
  follow(strokes[1]);
  expect(events.rubbed).not.toHaveBeenCalled();
  expect(events.began).not.toHaveBeenCalled();
  expect(events.strayed).toHaveBeenCalledWith(strokes[1][0]);

  jest.runAllTimers();
  const { route } = now();
  expect(route).toEqual(expect.arrayContaining(strokes[0].map(expect.objectContaining)));
  expect(route).not.toContainEqual(expect.objectContaining(strokes[1].at(-1)));
  expect(route.at(-1)).toMatchObject(strokes[0][0]);
  expect(jest.getTimerCount()).toBe(0);
});

describe.each([
  ['freely', false],
  ['in order', true],
])('coloured %s', (_, inOrder) => {
  it('points out what is still bare once the finger stops', () => {
    const { strokes, follow, now } = onBoard('i', inOrder);
    follow(strokes[0]);
    jest.runAllTimers();
    expect(now().route.at(-1)).toMatchObject(strokes[1][0]);
  });

  it('rustles away from the letter, and rasps and speaks once on it', () => {
    const { strokes, events, follow } = onBoard('l', inOrder);
    follow([{ x: 5, y: 5 }]);
    expect(events.strayed).toHaveBeenCalledTimes(1);
    expect(events.rubbed).not.toHaveBeenCalled();
    follow(strokes[0].slice(0, 9));
    follow(strokes[0].slice(8, 18));
    expect(events.rubbed).toHaveBeenCalled();
    expect(events.began).toHaveBeenCalledTimes(1);
  });

  it('wakes once, is tickled by a hand that goes on, and begins again at a later touch on it', () => {
    const { strokes, events, follow, now } = onBoard('o', inOrder);
    follow(strokes[0]);
    follow(strokes[0]);
    expect(events.woke).toHaveBeenCalledTimes(1);
    expect(events.tickled).toHaveBeenCalledTimes(1);

    jest.runAllTimers();
    follow([{ x: -10, y: 310 }]);
    expect(now().isAwake).toBe(true);
    follow(strokes[0].slice(0, 3));
    expect(now()).toMatchObject({ isAwake: false, round: 1 });
    follow(strokes[0]);
    expect(events.woke).toHaveBeenCalledTimes(2);
    expect(events.began).toHaveBeenCalledTimes(2);
  });

  it('can be traced from a switch, a stroke a press', () => {
    const { tracer, now } = onBoard('ㅎ', inOrder);
    tracer.traceNextStroke();
    tracer.traceNextStroke();
    expect(now().isAwake).toBe(false);
    tracer.traceNextStroke();
    expect(now().isAwake).toBe(true);
  });
});
