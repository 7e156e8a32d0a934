import subsetFont from 'subset-font';
import { fonts } from '../../src/theme/typography.js';
import { readInstalled, writeTextModule } from './files.mjs';
import { charactersIn, inlineSource } from './fontFiles.mjs';

const FILES = {
  display: 'lexend/800ExtraBold/Lexend_800ExtraBold.ttf',
  heading: 'lexend/600SemiBold/Lexend_600SemiBold.ttf',
  regular: 'plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf',
  semibold: 'plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  bold: 'plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
};

// Latin letters, punctuation, arrows and operators. The system's fonts draw other scripts and emoji.
const CHARACTERS = charactersIn([0x20, 0x17f], [0x2000, 0x22ff]);
// Without ligatures, text copied from a PDF is the text that was typed.
const OPTIONS = { targetFormat: 'woff', noHinting: true, keepFeatures: ['kern', 'tnum'] };

async function fontFace([role, file]) {
  const font = await subsetFont(readInstalled(`@expo-google-fonts/${file}`), CHARACTERS, OPTIONS);
  return (
    `@font-face{font-family:"${fonts[role]}";font-weight:100 900;${inlineSource(font, 'woff')}}` +
    `:root{--font-${role}:"${fonts[role]}",sans-serif}`
  );
}

export async function embedTextFonts() {
  const faces = await Promise.all(Object.entries(FILES).map(fontFace));
  writeTextModule('textFontsCss', faces.join(''));
}
