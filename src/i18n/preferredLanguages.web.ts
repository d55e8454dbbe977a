/** expo-localization would also start `Intl`, which costs a tenth of the time to the shelf. */
export function preferredLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
