import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';

import { useApp } from '@/store/store';

type LaterCode = typeof import('./laterCode');

const useLaterCode = create<{ code?: LaterCode }>(() => ({}));

/** In a browser this is a download, which can fail. A later call tries again. */
export async function loadLaterCode(): Promise<LaterCode> {
  const code = await import('./laterCode');
  useLaterCode.setState({ code });
  return code;
}

/** Not `React.lazy`, which suspends even for loaded code and then holds its fallback for 300 ms. */
export function laterScreen(name: Extract<keyof LaterCode, `${string}Screen`>): ComponentType {
  return function LaterScreen(): ReactElement | null {
    const Content = useLaterCode(({ code }) => code?.[name]);
    useEffect(() => {
      if (!Content) loadLaterCode().catch(useApp.getState().goHome);
    }, [Content]);
    return Content ? <Content /> : null;
  };
}
