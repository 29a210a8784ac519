import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { findNote } from '@/data/notes';
import { documentFromText } from '@/domain/notes/document';
import { core } from '@/services/wiring';
import { storeNote } from '@/testing/notes';
import NoteEditorScreen from './NoteEditorScreen';

const mockPage = { props: undefined, scripts: [], mounts: 0 };

jest.mock('@/services/wiring', () => ({ core: require('@/testing/testCore').createTestCore() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-asset', () => ({ Asset: { loadAsync: async () => [{ localUri: 'file:///f' }] } }));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'Rk9OVA==';
  },
}));
jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const handle = {
    injectJavaScript: (script) => mockPage.scripts.push(script),
    postMessage: () => undefined,
    requestFocus: () => undefined,
  };
  function WebView(props) {
    useImperativeHandle(props.ref, () => handle);
    useEffect(() => void mockPage.mounts++, []);
    useEffect(() => void (mockPage.props = props));
    return null;
  }
  return { WebView };
});

const Stack = createNativeStackNavigator();
let note;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const pageSays = (type, payload) =>
  act(async () => {
    const data = JSON.stringify({ type, noteId: note.id, payload });
    mockPage.props.onMessage({ nativeEvent: { data } });
  });
const wasSent = (text) => mockPage.scripts.some((script) => script.includes(text));
const storedText = async () => (await findNote(core.db, note.id)).contentJson;

async function startPage() {
  mockPage.scripts = [];
  await pageSays('editor-ready');
  await pageSays('note-loaded');
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockPage.mounts = 0;
  note = await storeNote(core, 'First words', { typeface: 'lora' });
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen
          name="Note"
          component={NoteEditorScreen}
          initialParams={{ noteId: note.id }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await wait(0);
});

test('each start of the page is given the note and its typeface', async () => {
  for (let start = 0; start < 2; start++) {
    await startPage();
    expect(wasSent('First words')).toBe(true);
    expect(wasSent('"Lora"; font-weight: 400; src: url("data:font/ttf;base64,Rk9OVA==")')).toBe(
      true,
    );
  }
});

test('a title typed before the page has loaded leaves the text alone', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Early');
  await wait(1000);
  expect(await findNote(core.db, note.id)).toMatchObject({
    title: 'Early',
    contentJson: note.contentJson,
  });
});

test('a note that the page refuses cannot be edited', async () => {
  await pageSays('editor-ready');
  await pageSays('note-refused');
  await wait(2000);
  expect(screen.getByText(/can't be shown/)).toBeTruthy();
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(await findNote(core.db, note.id)).toEqual(note);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a new page gets the last saved text',
  async (event) => {
    await startPage();
    await pageSays('note-typed');
    await wait(1000);
    await pageSays('note-content', documentFromText('Second words'));
    await pageSays('note-typed');
    await wait(1000);
    await act(async () => mockPage.props[event]());
    await startPage();

    expect(mockPage.mounts).toBe(2);
    expect(wasSent('Second words')).toBe(true);
    expect(await storedText()).toContain('Second words');
  },
);

test('a page that does not answer is a failed save, which can be tried again', async () => {
  await startPage();
  await pageSays('note-typed');
  await wait(11_000);
  expect(screen.getByText(/the editor is not answering/)).toBeTruthy();

  fireEvent.press(screen.getByText('Try again'));
  await wait(0);
  await pageSays('note-content', documentFromText('At last'));
  await wait(0);
  expect(screen.queryByText('Try again')).toBeNull();
  expect(await storedText()).toContain('At last');
});
