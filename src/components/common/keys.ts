interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** Props that run an action for each named key of a browser's keyboard. */
export function onKeys(actions: Record<string, () => void>): {
  onKeyDown: (event: KeyPress) => void;
} {
  return {
    onKeyDown: (event) => {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
