import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/Icon';
import { useTheme } from '@/stores/settings';
import type { EditorPage } from './useEditorPage';

interface Format {
  label: string;
  isOn: boolean | undefined;
  toggle: () => void;
  letters?: string;
  icon?: IconName;
}

const formatsOf = ({ editor, formats }: EditorPage): Format[] => [
  ...([1, 2, 3] as const).map((level) => ({
    label: `Heading ${level}`,
    letters: `H${level}`,
    isOn: formats.headingLevel === level,
    toggle: () => editor.toggleHeading(level),
  })),
  { label: 'Bold', letters: 'B', isOn: formats.isBoldActive, toggle: editor.toggleBold },
  { label: 'Italic', icon: 'italic', isOn: formats.isItalicActive, toggle: editor.toggleItalic },
  {
    label: 'Bullets',
    icon: 'bullets',
    isOn: formats.isBulletListActive,
    toggle: editor.toggleBulletList,
  },
  {
    label: 'Checklist',
    icon: 'checklist',
    isOn: formats.isTaskListActive,
    toggle: editor.toggleTaskList,
  },
];

export function FormatBar({ page }: { page: EditorPage }): ReactElement {
  const theme = useTheme();
  return (
    <View role="toolbar" aria-label="Formatting" style={layout.row}>
      {formatsOf(page).map(({ label, letters, icon, isOn = false, toggle }) => (
        <Tappable
          key={label}
          role="switch"
          aria-label={label}
          aria-checked={isOn}
          look={isOn ? 'solid' : 'outline'}
          disabled={!page.isLoaded}
          onPress={() => toggle()}
          style={styles.format}
        >
          {icon ? (
            <Icon name={icon} color={isOn ? theme.onSolid : theme.text} />
          ) : (
            <Words
              bold={letters === 'B'}
              tone={isOn ? 'onSolid' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {letters}
            </Words>
          )}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ format: { flex: 1, alignItems: 'center' } });
