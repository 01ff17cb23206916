// Anki's plain-text export describes its content in comment lines.
const METADATA_COLUMN = /^#(?:guid|notetype|deck|tags) column:(\d+)$/;

/** Removes the metadata columns and the HTML that the comments in `lines` declare. */
export function stripAnkiMarkup(lines: string[]): string[] {
  const metadataIndexes = lines.flatMap((line) => {
    const match = METADATA_COLUMN.exec(line);
    return match ? [Number(match[1]) - 1] : [];
  });
  const hasHtml = lines.includes('#html:true');

  return lines.map((line) => {
    if (line.startsWith('#')) return line;
    const content = line
      .split('\t')
      .filter((_, index) => !metadataIndexes.includes(index))
      .join('\t');
    return hasHtml ? convertHtmlToCells(content) : content;
  });
}

function convertHtmlToCells(html: string): string {
  return html
    .replace(/<(?:br|div)\b[^<>]*>/g, '\t')
    .replace(/<[^<>]*>|\[sound:[^[\]]*\]/g, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
}
