/** A check that a value read from outside the program has the expected shape. */
export type Shape<T> = (value: unknown) => value is T;

export const text = (value: unknown): value is string => typeof value === 'string';

export const flag = (value: unknown): value is boolean => typeof value === 'boolean';

export const instant = (value: unknown): value is string =>
  text(value) && !Number.isNaN(Date.parse(value));

export function whole(min: number, max = Number.MAX_SAFE_INTEGER): Shape<number> {
  return (value): value is number =>
    typeof value === 'number' && Number.isInteger(value) && min <= value && value <= max;
}

export function oneOf<const T>(options: readonly T[]): Shape<T> {
  return (value): value is T => options.some((option) => option === value);
}

export function orNull<T>(shape: Shape<T>): Shape<T | null> {
  return (value): value is T | null => value === null || shape(value);
}

export function optional<T>(shape: Shape<T>): Shape<T | undefined> {
  return (value): value is T | undefined => value === undefined || shape(value);
}

export function listOf<T>(shape: Shape<T>): Shape<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(shape);
}

/** A list in which nothing appears twice. */
export function setOf<T>(shape: Shape<T>): Shape<T[]> {
  return (value): value is T[] => listOf(shape)(value) && new Set(value).size === value.length;
}

export type Shapes<T> = { [K in keyof T]: Shape<T[K]> };

export function fields<T>(shapes: Shapes<T>): Shape<T> {
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries<Shape<unknown>>(shapes).every(([key, shape]) => shape(Reflect.get(value, key)));
}

/** Those of a value's fields that have their shape. */
export function fieldsThatFit<T>(shapes: Shapes<T>, value: unknown): Partial<T> {
  const fitting = Object.entries(Object(value)).filter(
    ([key, field]) => Object.keys(shapes).includes(key) && shapes[key as keyof T](field),
  );
  return Object.fromEntries(fitting) as Partial<T>;
}

/** Whether two values would be stored differently. */
export function differs(a: unknown, b: unknown): boolean {
  return a !== b && JSON.stringify(a) !== JSON.stringify(b);
}

/** The value of a JSON text, or undefined if it is not JSON. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
