/** A browser does not tell a page about a screen reader, and needs no help to reach the pieces. */
export function useExploring(): boolean {
  return false;
}
