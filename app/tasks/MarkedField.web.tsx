// A browser's input has one style throughout, so the marks are drawn on an invisible copy laid over it.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInputInstance } from 'react-native';
import { TextField } from '@/components/common/TextField';
import { FONT_SIZES, FONTS, PADDING } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { markedRuns } from './markedRuns';
import type { MarkedFieldProps } from './markedRuns';

/** As generated content, the copy is not found by a search of the page, or copied with it. */
const RUN_RULE = '[data-run]::before { content: attr(data-run); }';

export function MarkedField({ marks, ref, ...rest }: MarkedFieldProps): ReactElement {
  const theme = useTheme();
  const input = useRef<TextInputInstance & HTMLInputElement>(null);
  const copy = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => input.current!, []);

  function followScroll(): void {
    copy.current?.style.setProperty('translate', `${-input.current!.scrollLeft}px`);
  }
  useLayoutEffect(followScroll);

  const mark: CSSProperties = {
    // A bolder typeface would be wider than the words that it covers.
    WebkitTextStroke: `0.6px ${theme.text}`,
    textDecoration: `underline 2px ${theme.solid}`,
    textUnderlineOffset: 4,
  };
  const right = StyleSheet.flatten(rest.style)?.paddingRight as number | undefined;
  return (
    <View>
      <TextField {...rest} ref={input} onScroll={followScroll} onSelectionChange={followScroll} />
      <style>{RUN_RULE}</style>
      {marks.length > 0 && (
        <div aria-hidden style={{ ...TEXT_AREA, right: right ?? PADDING }}>
          <div ref={copy} dir="auto" style={COPY}>
            {markedRuns(rest.value, marks).map(({ text, isMarked }, index) =>
              isMarked ? (
                <u key={index} data-run={text} style={mark} />
              ) : (
                <span key={index} data-run={text} />
              ),
            )}
          </div>
        </div>
      )}
    </View>
  );
}

const TEXT_AREA: CSSProperties = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: PADDING,
  // The field's border.
  margin: 1,
  alignContent: 'center',
  overflow: 'hidden',
  pointerEvents: 'none',
};
const COPY: CSSProperties = {
  color: 'transparent',
  fontFamily: FONTS.regular,
  fontSize: FONT_SIZES.body,
  whiteSpace: 'pre',
};
