// Crayons with the most that a child can have stored.
import { BLANK, CRAYONS, withMarks, type Mark } from '@/toys/crayons/drawing';
import { turned, type Sketchbook } from '@/toys/crayons/sketchbook';

import type { Family } from '../../../e2e/support/records';
import { nodeOf, pointOf, testIds } from '../drive/eyes';
import { leaveToy, openToy, stored } from '../drive/family';
import { drag, land, press, slide } from '../drive/hands';
import { expect, expectEqual, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const RECORD = 'keepsake/p0/crayons';
const MOST_VIEWS = 120;

function keeping(value: unknown): Family {
  return { records: { [RECORD]: JSON.stringify(value) } };
}

/** A full sheet in every crayon, and twelve more on the line. */
export function withFullSketchbook(): Family {
  const marks = Array.from({ length: 112 }, (_, mark): Mark => ({
    crayon: mark % CRAYONS.length,
    points: Array.from({ length: 42 }, (_, bend) => ({ x: bend % 2 ? 150 : -150, y: mark + bend })),
  }));
  const desk = withMarks(BLANK, marks);
  let book: Sketchbook = { desk, line: [] };
  for (let sheet = 0; sheet < 12; sheet += 1) book = { ...turned(book), desk };
  return keeping({ version: 1, value: book });
}

export function withFullFormat1Sheet(): Family {
  const mark = (at: number): number[] => [at % 6, at % 999, 0, 500, at % 777, 999, at % 555];
  return keeping(Array.from({ length: 5700 }, (_, at) => mark(at)));
}

function keptBook(): Sketchbook {
  leaveToy();
  return (JSON.parse(stored<string>(RECORD) ?? '') as { value: Sketchbook }).value;
}

export const scenarios: Scenarios = {
  'a line follows the finger with no commit in crayons'() {
    openToy('crayons');
    const finger = land('piece-paper');
    wait(100);
    const { x, y } = pointOf('piece-paper');
    const { commits } = phone.costOf(() => {
      slide(finger, { x: x + 60, y }, 10);
      slide(finger, { x: x + 60, y: y + 60 }, 10);
    });
    expectEqual(commits, 0, 'commits');
    const line = String(phone.propsOf(nodeOf('wet-ink')).d);
    expect(/l\.1 0 \d\d 0 0 \d\d$/.test(line), `The line is ${line}`);
  },

  'every sheet of a full line can be reached in crayons'() {
    openToy('crayons', withFullSketchbook());
    const reached = new Set<string>();
    for (let page = 0; page < 4; page += 1) {
      expect(phone.nativeViews() <= MOST_VIEWS, `${phone.nativeViews()} views`);
      testIds('piece-sheet-').forEach((id) => reached.add(id));
      press('piece-more-sheets');
      wait(3000);
    }
    expectEqual(reached.size, 12, 'sheets reached');
    press('piece-fresh-sheet');
    expectEqual(testIds('leaving-sheet').length, 1, 'sheets seen to leave a full line');
  },

  'drawing on a full format 1 sheet hangs it up whole in crayons'() {
    openToy('crayons', withFullFormat1Sheet());
    drag('piece-paper', 'piece-crayon-red');
    const { desk, line } = keptBook();
    const paths = line[0]?.stretches.map(({ path }) => path).join('') ?? '';
    expectEqual(paths.split('M').length - 1, 5700, 'marks on the line');
    expect(desk.ink > 100, 'the new mark is not on the fresh sheet');
  },
};
