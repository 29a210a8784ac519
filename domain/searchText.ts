import { mapText } from './steps';
import type { Steps } from './steps';

/**
 * Accents of Latin, Greek, Cyrillic, Hebrew, Arabic and kana, the Indic nukta, and characters that
 * draw nothing. Other marks, such as Hindi's and Thai's vowel signs, are letters of the word.
 */
const IGNORED =
  /[\0\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc\u3099\u309a\ufe00-\ufe0f\u0640\u00ad\u200b-\u200f]/g;

/** What Unicode does not take apart, and the curly quotes that phone keyboards type. */
const PLAIN_FORMS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Text with case and accents removed. SQLite folds ASCII only, so rows store this form, and a
 * change here needs a migration that folds them again.
 */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);

export const searchTextOf = (title: string, text: string): Steps<string> =>
  mapText(`${title}\n${text}`, foldText);
