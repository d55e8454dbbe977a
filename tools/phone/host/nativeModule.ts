// What the stand-ins for native modules are built from.
import { reply } from './clock';

type Listener = (...given: unknown[]) => void;

/** A native module on which every method not listed is `other`. */
export function lenient<Own extends object>(own: Own, other: () => unknown = () => undefined): Own {
  return new Proxy(own, {
    get: (_, key) => (key in own || key === 'then' ? Reflect.get(own, key) : other),
  });
}

export function mapValues<From, To>(
  object: Record<string, From>,
  change: (value: From) => To,
): Record<string, To> {
  const changed: Record<string, To> = {};
  for (const key in object) changed[key] = change(object[key]!);
  return changed;
}

export class EventEmitter {
  private readonly listeners = new Set<{ name: string; listener: Listener }>();

  addListener(name: string, listener: Listener): { remove: () => void } {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name: string, ...given: unknown[]): void {
    for (const entry of [...this.listeners]) if (entry.name === name) entry.listener(...given);
  }
}

export function expoModule(methods: object = {}): EventEmitter {
  return lenient(Object.assign(new EventEmitter(), methods), () => reply());
}
