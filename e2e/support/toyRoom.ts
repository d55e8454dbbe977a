import type { Page } from '@playwright/test';

import type { Point } from './hands';

export interface PieceOnScreen extends Point {
  id: string;
  width: number;
  height: number;
}

/** Everything a child can touch in the open toy, by its centre. */
export function piecesOn(page: Page): Promise<PieceOnScreen[]> {
  return page.locator('[data-testid^="piece-"]').evaluateAll((nodes) =>
    nodes.map((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      const id = node.getAttribute('data-testid') ?? '';
      return { id, x: x + width / 2, y: y + height / 2, width, height };
    }),
  );
}

export { seededChance } from './chance';
