/** Never shown. Without this file the router would show a page of its own, outside the layout. */
export default function NotFound(): null {
  return null;
}
