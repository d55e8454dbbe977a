// A grown-up at the gate.
import { expectScreen, testIds, textOf } from './eyes';
import { HOLD_MS, press } from './hands';
import { wait } from './phone';

/** Long enough for the gate to listen, and for it to act on an answer. */
export const PAUSE_MS = 600;

/** The id of the right answer, or of a wrong one. */
export function answerId(right = true): string {
  const [a = 0, b = 0] = textOf('gate-question').match(/\d+/g)!.map(Number);
  return testIds('gate-answer-').find((id) => (Number(textOf(id)) === a * b) === right)!;
}

/** Presses each in turn, slowly enough that no two make a double tap. */
export function pressCalmly(...ids: string[]): void {
  for (const id of ids) {
    press(id);
    wait(PAUSE_MS);
  }
}

export function openGate(): void {
  press('hold-grownups', HOLD_MS);
  wait(PAUSE_MS);
  expectScreen('gate', "after holding the grown-ups' button");
}

/** From the shelf to the grown-ups list, or on to one of its pages. */
export function enterGrownups(page?: string): void {
  openGate();
  pressCalmly(answerId(), ...(page ? [`open-${page}`] : []));
  expectScreen(page ?? 'grownups', 'behind the gate');
}
