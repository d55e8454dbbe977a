/** What `work` gives, or null if it takes longer than `ms`. The work itself goes on. */
export function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    void work.then((result) => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}
