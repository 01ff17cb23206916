import { hasLatinLetter } from '@/domain/text/script';

const BULLET = /^(?:[-*+–] +(?:\[[ xX]\] +)?|[*•·●○◦■□△▲\p{Extended_Pictographic}☐★]\uFE0F? *)/u;
/** `1.`, `2、`, `3)`, `【4】`, `⑤`, a keycap or `A)`, but not the start of `1.5` or `7:30`. */
const LIST_NUMBER =
  /^(?:[(（【[]?[\d０-９]{1,4}(?:[.．:：](?![\d０-９])|[、)）】\]]|\uFE0F?\u20E3)|[①-⒛]|[A-Za-z]\)) */;
const CHINESE_LIST_NUMBER = /^[(（]?[一二三四五六七八九十]+[、)）] */;
const BARE_NUMBER = /^ *(\d+) +(?=\p{L})/u;
const NUMERAL = /[\d一二两三四五六七八九十]/;

export function stripListMarkup(line: string): string {
  const content = line.trim().replaceAll('**', '').replace(BULLET, '').replace(LIST_NUMBER, '');
  // Without Latin text, `一、二、三` is a list of words.
  return hasLatinLetter(content) ? content.replace(CHINESE_LIST_NUMBER, '') : content;
}

function isNumberedSequence(firstLine = '', secondLine = ''): boolean {
  const [firstNumber, secondNumber] = [firstLine, secondLine].map(
    (line) => BARE_NUMBER.exec(line)?.[1],
  );
  // In `1 cat 一只猫` and `2 dogs 两只狗`, the translations repeat the numbers.
  const isQuantity = (line: string): boolean => NUMERAL.test(line.replace(BARE_NUMBER, ''));
  return (
    Number(secondNumber) === Number(firstNumber) + 1 && ![firstLine, secondLine].every(isQuantity)
  );
}

/** Strips a number without punctuation, as in `2 pear`, when an adjacent line continues it. */
export function stripBareNumbering(lines: string[]): string[] {
  const filledLines = lines.filter((line) => line.trim() !== '');
  const numberedLines = new Set(
    filledLines.filter(
      (line, index) =>
        isNumberedSequence(filledLines[index - 1], line) ||
        isNumberedSequence(line, filledLines[index + 1]),
    ),
  );
  return lines.map((line) => (numberedLines.has(line) ? line.replace(BARE_NUMBER, '') : line));
}
