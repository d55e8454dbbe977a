import type { ComponentType, ReactElement } from 'react';

import { lazyChunk } from './lazyChunk';

const adultChunk = lazyChunk(() => import('@/screens/grownups'));

/** Keeps every adult screen out of the code that the shelf waits for. */
export function adultScreen(name: keyof typeof import('@/screens/grownups')): ComponentType {
  return function AdultScreen(): ReactElement | null {
    const Content = adultChunk.useModule()?.[name];
    return Content ? <Content /> : null;
  };
}
