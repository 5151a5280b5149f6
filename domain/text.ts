/** Lower case without accents, apostrophes or full stops: "D'André" and "dandre" are alike. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’‘`]s(?![\p{L}\p{N}])/gu, '')
    .replace(/[\p{M}'’‘`.]/gu, '');
}

/** The folded words of a text, in order. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Orders by code unit, as Firestore does for our ids and times, whatever the locale. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
