import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const NOTO_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Khmer',
  'Malayalam',
  'Myanmar',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thaana',
  'Thai',
  'Tifinagh',
  'SC',
  'KR',
];

/** In fallback order: a character is set in the first family that has a glyph for it. */
const FONTS = [
  { family: 'Inter', weights: ['400Regular', '600SemiBold', '700Bold'] },
  { family: 'IBM Plex Sans Arabic', weights: ['400Regular', '600SemiBold'] },
  ...NOTO_SCRIPTS.map((script) => ({ family: `Noto Sans ${script}`, weights: ['400Regular'] })),
];

export const FONT_FAMILIES = FONTS.map((font) => font.family);

function readFontFile(family, weight) {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const fileName = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return readFileSync(require.resolve(`${packageName}/${weight}/${fileName}`));
}

export function readFontFiles() {
  return FONTS.flatMap(({ family, weights }) =>
    weights.map((weight) => readFontFile(family, weight)),
  );
}
