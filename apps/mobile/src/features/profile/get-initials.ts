/** Returns the first character of the first two words. */
export function getInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  // Destructuring yields whole code points, where an index would split a surrogate pair.
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
