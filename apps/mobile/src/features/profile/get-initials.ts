/** Returns the first character of the first two words, which for a Spanish name are the name and first surname. */
export function getInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  // Destructuring yields whole code points, where an index would split a surrogate pair.
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
