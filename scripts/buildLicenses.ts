// Collects the license texts that the Privacy and licenses screen shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

interface License {
  name: string;
  text: string;
}

const FONT_PACKAGE_SCOPE = '@expo-google-fonts/';
/** From the font file's name table. The Andika package has no license file. */
const ANDIKA_COPYRIGHT =
  'Copyright (c) 2004-2022 SIL International (http://www.sil.org/) with Reserved Font Names "Andika" and "SIL".';
const STROKE_DATA_CREDIT =
  'The stroke outlines, and the character in the logo, come from hanzi-writer-data 2.0.1. It is derived from the Make Me a Hanzi project and from fonts by Arphic Technology Co., Ltd. The data was converted to SQLite, and the stroke order of three characters was corrected. The converted data is available under the license below.';

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen. */
function readParagraphs(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^-{5,}/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readFontLicense(fontName: string): string {
  return readParagraphs(`node_modules/${FONT_PACKAGE_SCOPE}${fontName}/LICENSE_FONT`);
}

function readPackageLicense(packageName: string): string {
  const directory = `node_modules/${packageName}`;
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName !== undefined) return readParagraphs(`${directory}/${fileName}`);
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as {
    license: string;
  };
  return `${license} License`;
}

/** Packages with the same license text share one entry. */
function getLibraryLicenses(): License[] {
  const namesByText = new Map<string, string[]>();
  for (const name of Object.keys(dependencies)) {
    if (name.startsWith(FONT_PACKAGE_SCOPE)) continue;
    const text = readPackageLicense(name);
    namesByText.set(text, [...(namesByText.get(text) ?? []), name]);
  }
  return Array.from(namesByText, ([text, names]) => ({ name: names.join(', '), text }));
}

const licenses: Record<string, License[]> = {
  fonts: [
    { name: 'Andika', text: readFontLicense('nunito').replace(/^.*/, ANDIKA_COPYRIGHT) },
    { name: 'Figtree', text: readFontLicense('figtree') },
    { name: 'Nunito', text: readFontLicense('nunito') },
  ],
  strokes: [
    { name: 'hanzi-writer-data', text: STROKE_DATA_CREDIT },
    { name: 'Arphic Public License', text: readParagraphs('assets/strokes/ARPHICPL.TXT') },
  ],
  libraries: getLibraryLicenses(),
};

writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
