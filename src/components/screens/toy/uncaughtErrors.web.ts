export function catchUncaughtErrors(handle: () => void): () => void {
  // The browser's own notices, such as a busy resize observer, come with no error.
  const listener = (event: ErrorEvent): void => {
    if (event.error) handle();
  };
  addEventListener('error', listener);
  return () => removeEventListener('error', listener);
}
