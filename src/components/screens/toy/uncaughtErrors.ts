/** Takes the errors that would otherwise close the app. Returns the function that stops. */
export function catchUncaughtErrors(handle: () => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    console.error(error);
    handle();
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
