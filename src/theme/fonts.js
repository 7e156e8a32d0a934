import display from '../generated/fonts/Lexend-ExtraBold.ttf';
import heading from '../generated/fonts/Lexend-SemiBold.ttf';
import bold from '../generated/fonts/PlusJakartaSans-Bold.ttf';
import regular from '../generated/fonts/PlusJakartaSans-Regular.ttf';
import semibold from '../generated/fonts/PlusJakartaSans-SemiBold.ttf';
import { fonts } from './typography.js';

export const textFontFiles = {
  [fonts.display]: display,
  [fonts.heading]: heading,
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
