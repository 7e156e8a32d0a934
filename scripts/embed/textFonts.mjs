import subsetFont from 'subset-font';
import { fonts } from '../../src/theme/typography.js';
import { readInstalled, writeGenerated, writeTextModule } from './files.mjs';
import { charactersIn, inlineSource } from './fontFiles.mjs';
import { widelySpacedFont } from './trueType.mjs';

const FILES = {
  display: 'lexend/800ExtraBold/Lexend_800ExtraBold.ttf',
  heading: 'lexend/600SemiBold/Lexend_600SemiBold.ttf',
  regular: 'plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf',
  semibold: 'plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  bold: 'plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
};

// Latin letters, punctuation, arrows and operators. The system's fonts draw other scripts and emoji.
const CHARACTERS = charactersIn([0x20, 0x17f], [0x218, 0x233], [0x2000, 0x22ff]);
// Without ligatures, text copied from a PDF is the text that was typed.
const OPTIONS = { targetFormat: 'woff', noHinting: true, keepFeatures: ['kern', 'tnum'] };

// Plus Jakarta Sans draws the x of "2x" as ×, and native text cannot turn that off, so the app's copies lack it.
const APP_CHARACTERS = charactersIn([0x20, 0x25ff]);
const APP_OPTIONS = { targetFormat: 'sfnt', keepFeatures: ['kern', 'tnum', 'ccmp', 'mark', 'mkmk'] };

// Plus Jakarta Sans has so narrow a space that words run together, most of all beside mathematics.
const SPACE_EMS = 0.26;

async function fontFace([role, file]) {
  const whole = widelySpacedFont(readInstalled(`@expo-google-fonts/${file}`), SPACE_EMS);
  writeGenerated(`fonts/${fonts[role]}.ttf`, await subsetFont(whole, APP_CHARACTERS, APP_OPTIONS));
  const font = await subsetFont(whole, CHARACTERS, OPTIONS);
  return (
    `@font-face{font-family:"${fonts[role]}";font-weight:100 900;${inlineSource(font, 'woff')}}` +
    `:root{--font-${role}:"${fonts[role]}",sans-serif}`
  );
}

export async function embedTextFonts() {
  const faces = await Promise.all(Object.entries(FILES).map(fontFace));
  writeTextModule('textFontsCss', faces.join(''));
}
