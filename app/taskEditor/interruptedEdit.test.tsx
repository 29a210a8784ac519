import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AppState } from 'react-native';
import { App, core, press, type } from '@/testing/wholeApp';
import { completeTask } from '@/services/tasks/completion';
import { Directory, disk, filesOnDisk } from '@/testing/fakeExpoFiles';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

beforeEach(async () => {
  await core.db.run('DELETE FROM series');
  filesOnDisk().forEach((uri) => disk.delete(uri));
});

function inPickersFolder(name, content) {
  const folder = new Directory('file:///app/cache/ImagePicker');
  folder.create({ idempotent: true });
  disk.set(`${folder.uri}/${name}`, Buffer.from(content));
  return { uri: `${folder.uri}/${name}`, fileName: name };
}

async function openCamera(camera) {
  ImagePicker.launchCameraAsync.mockClear().mockImplementationOnce(camera);
  await press('button', 'Attach a photo or file');
  await press('button', 'Take a photo');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
}

/** The camera writes `photo` to the file that the library made, and the app never hears of it. */
async function endAppUnderCamera(photo) {
  await openCamera(() => new Promise(() => inPickersFolder('taken.jpg', photo)));
  await endAndStartApp();
}

async function endAndStartApp(meanwhile?: () => Promise<unknown>) {
  AppState.currentState = 'background';
  screen.unmount();
  await act(async () => void (await meanwhile?.()));
  AppState.currentState = 'active';
  render(<App />);
}

const contents = () => filesOnDisk().map((uri) => String(disk.get(uri)));
const savedFiles = () =>
  core.db.all('SELECT title, fileName FROM attachments JOIN series ON series.id = taskId');

test('a new task comes back with its text, its earlier photo and the one being taken', async () => {
  render(<App />);
  await press('button', 'New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Read the meters');
  await openCamera(async () => ({ assets: [inPickersFolder('gas.jpg', 'gas')] }));
  await screen.findByText('Files 1/10');

  await endAppUnderCamera('water');
  expect(await screen.findByText('Files 2/10')).toBeOnTheScreen();
  await endAndStartApp();
  expect(await screen.findByText('Files 2/10')).toBeOnTheScreen();
  await press('button', 'Save');
  await screen.findByRole('checkbox', { name: 'Read the meters' });
  expect(await savedFiles()).toEqual([
    { title: 'Read the meters', fileName: 'gas.jpg' },
    { title: 'Read the meters', fileName: 'Photo.jpg' },
  ]);

  await endAndStartApp();
  await screen.findByRole('checkbox', { name: 'Read the meters' });
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(contents()).toEqual(['gas', 'water']);
});

test("a stored task comes back with the library's result, once", async () => {
  render(<App />);
  await type('Boiler');
  await press('button', /^Edit Boiler/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Boiler leak');
  ImagePicker.getPendingResultAsync.mockImplementationOnce(async () => ({
    assets: [inPickersFolder('copy.jpg', 'leak')],
  }));
  await endAppUnderCamera('leak');
  await press('button', 'Save');
  await screen.findByRole('checkbox', { name: 'Boiler leak' });
  expect(await core.db.all('SELECT title FROM series')).toEqual([{ title: 'Boiler leak' }]);
  expect(await savedFiles()).toEqual([{ title: 'Boiler leak', fileName: 'copy.jpg' }]);
  expect(contents()).toEqual(['leak']);
});

test.each([
  ['', 'Files 0/10'],
  ['receipt', 'Files 1/10'],
])('with the photo %j, the edit is still unsaved, and can be discarded', async (photo, count) => {
  render(<App />);
  await press('button', 'New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Return the kettle');
  await endAppUnderCamera(photo);
  expect(await screen.findByDisplayValue('Return the kettle')).toBeOnTheScreen();
  expect(screen.getByText(count)).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Discard');
  await screen.findByLabelText('Add a task');
  await waitFor(() => expect(contents()).toEqual([]));

  await endAndStartApp();
  await screen.findByText('No tasks yet — type one above');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('an edit of a repeat stays one of the series, though a notification ticks it meanwhile', async () => {
  render(<App />);
  await type('tablets every day 20:00');
  await press('button', /^Edit tablets/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'tablets 20mg');
  await openCamera(() => new Promise(() => {}));
  const [{ id }] = await core.db.all('SELECT id FROM series');
  await endAndStartApp(() => completeTask(core, `${id}_2027-01-04T20:00`));

  expect(await screen.findByText('Done at 10:00')).toBeOnTheScreen();
  await press('button', 'Save');
  await press('radio', 'All');
  await screen.findByRole('checkbox', { name: 'tablets, Mon 4 Jan 20:00', checked: true });
  expect(screen.getByRole('checkbox', { name: 'tablets 20mg, Tue 5 Jan 20:00' })).not.toBeChecked();
});

test('an edit whose task is gone shows its text, and once discarded stays away', async () => {
  render(<App />);
  await type('Boiler');
  await press('button', /^Edit Boiler/);
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'serial 4471');
  await openCamera(() => new Promise(() => {}));
  await endAndStartApp(() => core.db.run('DELETE FROM series'));

  expect(await screen.findByDisplayValue('serial 4471')).toBeOnTheScreen();
  await press('button', 'Save');
  expect(await screen.findByText('This task no longer exists.')).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Discard');
  await screen.findByLabelText('Add a task');
  await endAndStartApp();
  await screen.findByText('No tasks yet — type one above');
  expect(screen.queryByLabelText('Title')).toBeNull();
});
