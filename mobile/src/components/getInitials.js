/** The first letters of up to `maxLength` words, in any script. */
export function getInitials(name, maxLength = 2) {
  const words = name.split(/\s+/).filter(Boolean);
  const letters = words.length === 1 ? [...words[0]] : words.map(([firstLetter]) => firstLetter);
  return letters.slice(0, maxLength).join('').toUpperCase();
}
