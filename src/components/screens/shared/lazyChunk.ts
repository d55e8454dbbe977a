import { useEffect } from 'react';
import { create } from 'zustand';

import { useApp } from '@/store/store';

interface LazyChunk<Module> {
  /** Loads the code ahead of need. Null if it could not be had; a later call tries again. */
  warm(): Promise<Module | null>;
  /** Null while loading. If the code cannot be had, the app goes back to the shelf. */
  useModule(): Module | null;
}

/** Not `React.lazy`, which suspends even for warmed code and then holds its fallback for 300 ms. */
export function lazyChunk<Module>(load: () => Promise<Module>): LazyChunk<Module> {
  const useLoaded = create<{ module: Module | null }>(() => ({ module: null }));

  async function warm(): Promise<Module | null> {
    try {
      const module = await load();
      useLoaded.setState({ module });
      return module;
    } catch {
      return null;
    }
  }

  function useModule(): Module | null {
    useEffect(() => {
      void warm().then((loaded) => loaded ?? useApp.getState().goHome());
    }, []);
    return useLoaded((state) => state.module);
  }

  return { warm, useModule };
}
