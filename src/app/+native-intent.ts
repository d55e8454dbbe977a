/** A link from outside opens the app, and chooses nothing in it. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
