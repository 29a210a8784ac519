import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { GAP, PADDING } from '@/constants/theme';
import { noteHeading, notePreview } from '@/domain/notes/note';
import type { NoteSummary } from '@/domain/notes/note';
import { dayAndMonth } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { useNow, useWording } from '@/stores/now';
import { TypefaceSample } from './TypefaceSample';

interface NoteRowProps {
  note: NoteSummary;
  /** Takes the place of the plain title, as when a search marks its matches. */
  title?: ReactNode;
  /** Takes the place of the start of the text. Both are drawn inside the row's own text. */
  excerpt?: ReactNode;
}

/** A note as every list shows it. Tapping it opens the editor. */
export function NoteRow({ note, title, excerpt }: NoteRowProps): ReactElement {
  const navigation = useNavigation();
  const { date: today, timeStyle } = useWording();
  const zone = useNow((now) => now.zone);
  const updated = momentAt(Date.parse(note.updatedAt), zone);
  const when =
    updated.date === today
      ? timeInWords(updated.time, timeStyle)
      : dayAndMonth(updated.date, today);
  const heading = noteHeading(note);
  const preview = notePreview(note);
  const spoken = [`Open ${heading}`, note.pinned && 'pinned', `updated ${when}`, preview];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={styles.row}
    >
      <TypefaceSample typeface={note.typeface} />
      <View style={styles.lines}>
        <View style={layout.centredRow}>
          <Words numberOfLines={1} style={layout.fill}>
            {title ?? heading}
          </Words>
          {note.pinned && <Icon name="pin" size={16} />}
          <Words size="small" tone="secondText">
            {when}
          </Words>
        </View>
        {excerpt || preview ? (
          <Words size="small" tone="secondText" numberOfLines={2}>
            {excerpt || preview}
          </Words>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 56,
    paddingVertical: GAP + 2,
    paddingRight: PADDING,
  },
  lines: { flex: 1, gap: 2 },
});
