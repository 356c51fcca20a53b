// Matches typed text against the places that are stored on the phone.

const COMBINING_MARKS = /[\u0300-\u036f]/g;

const listWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .split(/[\s,()-]+/);

/** Whether each word of `query` starts a word of `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const words = listWords(text);
  return listWords(query).every(prefix =>
    words.some(word => word.startsWith(prefix))
  );
}
