import type { TextFieldProps } from '@/components/common/TextField';
import type { Span } from '@/domain/quickEntry/items';

export interface MarkedFieldProps extends TextFieldProps {
  value: string;
  /** In order, and not overlapping. */
  marks: Span[];
}

interface Run {
  text: string;
  isMarked: boolean;
}

/** The whole text in pieces. Marks with only spaces between them share one underline. */
export function markedRuns(text: string, marks: Span[]): Run[] {
  const runs: Run[] = [];
  let position = 0;
  for (const { start, end } of marks) {
    const [gap, words] = [text.slice(position, start), text.slice(start, end)];
    const previous = runs.at(-1);
    if (previous && gap.trim() === '') previous.text += gap + words;
    else runs.push({ text: gap, isMarked: false }, { text: words, isMarked: true });
    position = end;
  }
  runs.push({ text: text.slice(position), isMarked: false });
  return runs.filter((run) => run.text !== '');
}
