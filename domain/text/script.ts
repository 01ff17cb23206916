export function hasHanCharacter(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

export function hasLatinLetter(text: string): boolean {
  return /\p{Script=Latin}/u.test(text);
}

export function getHanCharacters(text: string): string[] {
  return text.match(/\p{Script=Han}/gu) ?? [];
}
