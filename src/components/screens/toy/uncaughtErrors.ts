/**
 * Hears of the errors that would otherwise close the app. Each is still reported, as one that the
 * app survived. Returns the function that stops.
 */
export function catchUncaughtErrors(handle: () => void): () => void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    report(error, false);
    handle();
  });
  return () => ErrorUtils.setGlobalHandler(report);
}
