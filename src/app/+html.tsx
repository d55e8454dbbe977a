import { ScrollViewStyleReset } from 'expo-router/html';
import type { PropsWithChildren, ReactElement } from 'react';

import { colours } from '@/constants/theme';

// Without overscroll, a child's swipe can neither reload the page nor go back.
const PAGE_STYLE = `html, body { background: ${colours.paper}; overscroll-behavior: none; }`;
// A browser would break a line of Korean inside a word.
const KOREAN_STYLE = ':lang(ko) { word-break: keep-all; }';

export default function Html({ children }: PropsWithChildren): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content={colours.paper} />
        <ScrollViewStyleReset />
        <style>{PAGE_STYLE + KOREAN_STYLE}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}
