import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Oxanium_700Bold } from '@expo-google-fonts/oxanium/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { FACES } from '@/components/notes/typefaces';
import { FONT_SIZES, PADDING, RADIUS, TARGET } from '@/constants/theme';
import type { Palette } from '@/constants/theme';
import { fontAddress } from '@/device/fontAddress';
import type { Typeface } from '@/domain/notes/note';

const BOLD_FILES: Record<Typeface, number> = {
  oxanium: Oxanium_700Bold,
  inter: Inter_700Bold,
  lora: Lora_700Bold,
  spaceMono: SpaceMono_700Bold,
  caveat: Caveat_700Bold,
};

/** The app's fonts do not reach the editor's page, so it is given the files themselves. */
export async function fontFaceCss(typeface: Typeface): Promise<string> {
  const { name, file } = FACES[typeface];
  const rule = async (font: number, weight: number): Promise<string> =>
    `@font-face { font-family: "${name}"; font-weight: ${weight}; src: url("${await fontAddress(font)}"); }`;
  return (await Promise.all([rule(file, 400), rule(BOLD_FILES[typeface], 700)])).join('\n');
}

export function pageCss(theme: Palette, typeface: Typeface, fontScale: number): string {
  const { name, scale } = FACES[typeface];
  const size = FONT_SIZES.body * fontScale;
  const line = size * 1.5;
  const itemPadding = Math.max(0, (TARGET - line) / 2);
  return `
    html {
      color-scheme: ${theme.scheme}; background: ${theme.gradient[1]};
      -webkit-text-size-adjust: none; -webkit-tap-highlight-color: transparent;
    }
    .ProseMirror {
      box-sizing: border-box; padding: ${PADDING}px; color: ${theme.text};
      font: ${size * scale}px/${line}px "${name}", sans-serif; overflow-wrap: anywhere;
    }
    ::selection, .ProseMirror .highlight-background { background: ${theme.pressed}; }
    p, ul, ol { margin: 0; }
    ul, ol { padding-left: 1.6em; }
    h1, h2, h3 { margin: 0.6em 0 0.25em; line-height: ${1.25 / scale}; }
    h1 { font-size: 1.7em; }
    h2 { font-size: 1.4em; }
    h3 { font-size: 1.15em; }
    .ProseMirror > :first-child { margin-top: 0; }
    .ProseMirror > p.is-editor-empty:only-child::before {
      content: attr(data-placeholder); color: ${theme.secondText};
      float: left; height: 0; pointer-events: none;
    }
    [data-type="taskList"] { padding: 0; margin-left: -${PADDING}px; list-style: none; }
    [data-type="taskList"] > li { display: flex; align-items: flex-start; }
    [data-type="taskList"] > li > label {
      flex: none; display: flex; align-items: center; justify-content: center;
      width: ${TARGET}px; height: ${Math.max(TARGET, line)}px;
      -webkit-user-select: none; user-select: none;
    }
    [data-type="taskList"] > li > div { flex: 1; min-width: 0; }
    [data-type="taskList"] > li > div > p { padding: ${itemPadding}px 0; }
    [data-checked="true"] > div > p { text-decoration: line-through; color: ${theme.secondText}; }
    input {
      -webkit-appearance: none; appearance: none; position: relative; margin: 0;
      width: 24px; height: 24px; border: 1px solid ${theme.solid}; border-radius: ${RADIUS}px;
      background: ${theme.field};
    }
    input:checked { background: ${theme.solid}; }
    input:checked::after {
      content: ""; position: absolute; left: 8px; top: 4px; width: 5px; height: 10px;
      border: solid ${theme.onSolid}; border-width: 0 1.5px 1.5px 0; transform: rotate(45deg);
    }`;
}
