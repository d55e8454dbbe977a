import type { ComponentType, ReactElement } from 'react';

import { lazyChunk } from '@/components/screens/shared/lazyChunk';

const adultChunk = lazyChunk(() => import('./adultScreens'));

/** Keeps every adult screen out of the code that the shelf waits for. */
export function adultScreen(name: keyof typeof import('./adultScreens')): ComponentType {
  return function AdultScreen(): ReactElement | null {
    const Content = adultChunk.useModule()?.[name];
    return Content ? <Content /> : null;
  };
}
