import { EVERY_FORMAT, storeNote } from '@/testing/notes';
import { test as base, expect } from './support/fixtures';
import { enter, leaveFor, PIN, setVisibility, turnLockOn } from './support/lock';
import { NotesTab } from './support/NotesTab';

const test = base.extend<{ notes: NotesTab }>({
  notes: ({ phone }, use) => use(new NotesTab(phone)),
});

const seedTrip = (core) =>
  storeNote(core, '', { title: 'Trip', contentJson: JSON.stringify(EVERY_FORMAT) });

test('acceptance 4: bin round trip', async ({ phone, notes }) => {
  await notes.launch({ seed: seedTrip });
  await notes.open('Trip');
  const before = await notes.text.innerHTML();
  await notes.fromMenu('Delete');
  await expect(phone.text('No notes yet')).toBeVisible();

  await phone.openSettings('Bin');
  await phone.button(/^Restore/).click();
  await expect(phone.text('Bin is empty')).toBeVisible();
  await phone.restart();
  await notes.open('Trip');
  expect(await notes.text.innerHTML()).toBe(before);

  await notes.fromMenu('Delete');
  await phone.openSettings('Bin');
  await phone.button(/^Delete.*forever/).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete forever' }).click();
  await expect(phone.text('Bin is empty')).toBeVisible();
  await phone.restart();
  await expect(phone.text('No notes yet')).toBeVisible();
});

test('text typed just before leaving is saved', async ({ page, phone, notes }) => {
  await notes.launch();
  await notes.add('New note');
  await page.keyboard.type('Boiler code\n4471');
  await notes.back();
  await expect(notes.row('Boiler code')).toContainText('4471');

  await phone.restart();
  await notes.open('Boiler code');
  await expect(notes.text.locator('p')).toHaveText(['Boiler code', '4471']);
});

test('a note saves itself after a pause, and on going to the background', async ({
  page,
  phone,
  notes,
}) => {
  await notes.launch();
  await notes.add('New note');
  await page.keyboard.type('Paused');
  await phone.stored('Paused');
  await phone.restart();
  await notes.open('Paused');

  await notes.text.click();
  await phone.stopClockAt('2027-01-04T10:30:00Z');
  await page.keyboard.type(' and hidden');
  await setVisibility(phone, 'hidden');
  await phone.stored('and hidden');
  await page.clock.resume();
  await phone.restart();
  await expect(notes.row('Paused and hidden')).toBeVisible();
});

test('the lock covers an open note and loses none of it', async ({ page, phone, notes }) => {
  await notes.launch();
  await turnLockOn(phone);
  await notes.back();
  await notes.add('New note');
  await page.keyboard.type('Safe code');
  await leaveFor(phone, 61_000);
  await enter(phone, PIN);
  await notes.text.click();
  await page.keyboard.type(' 77');
  await notes.back();
  await expect(notes.row('Safe code 77')).toBeVisible();
});

test('markup in a note stays text', async ({ page, phone, notes }) => {
  const markup = '</script><img src="x" onerror="parent.ran = 1"> `${parent.ran = 1}` \\ $& \'"';
  await notes.launch({ seed: (core) => storeNote(core, markup, { title: '</script>' }) });
  await notes.open('</script>');
  await expect(notes.text).toHaveText(markup);
  await notes.text.click();
  await page.keyboard.type(' <b></script>');
  await notes.back();

  await notes.open('</script>');
  await expect(notes.text).toHaveText(`${markup} <b></script>`);
  await expect(phone.field('Title')).toHaveValue('</script>');
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
});

test('the toolbar formats, and the formats are kept', async ({ page, phone, notes }) => {
  const written = [
    ['Heading 1', 'h1'],
    ['Heading 2', 'h2'],
    ['Heading 3', 'h3'],
    ['Bold', 'strong'],
    ['Italic', 'em'],
    ['Bullets', 'ul:not([data-type]) p'],
    ['Checklist', '[data-type=taskList] p'],
  ];
  await notes.launch();
  await notes.add('New note');
  for (const [name] of written) {
    await notes.format(name).click();
    await expect(notes.format(name)).toBeChecked();
    await expect(notes.text).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    if (name.startsWith('Heading')) continue;
    await notes.format(name).click();
    await expect(notes.format(name)).not.toBeChecked();
  }
  await notes.frame.getByRole('checkbox').check();
  await phone.field('Title').fill('Formats');
  await notes.back();

  await notes.open('Formats');
  for (const [name, selector] of written) {
    await expect(notes.text.locator(selector)).toHaveText([name]);
  }
  await expect(notes.frame.getByRole('checkbox')).toBeChecked();
});

test('each of the five typefaces is what the editor draws with', async ({ page, phone, notes }) => {
  await notes.launch({ seed: (core) => storeNote(core, 'Sphinx of black quartz') });
  await notes.open('Sphinx of black quartz');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  async function drawnWith() {
    await devtools.send('DOM.getDocument');
    const { result } = await devtools.send('Runtime.evaluate', {
      expression: "document.querySelector('iframe').contentDocument.querySelector('p')",
    });
    const { nodeId } = await devtools.send('DOM.requestNode', { objectId: result.objectId });
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
    return fonts.map((font) => font.isCustomFont && font.familyName).join();
  }

  for (const name of ['Oxanium', 'Inter', 'Lora', 'Space Mono', 'Caveat']) {
    await phone.button(/^Typeface/).click();
    await phone.option(name).click();
    await expect.poll(drawnWith).toMatch(new RegExp(`^${name}[^,]*$`));
  }
  await notes.back();
  await notes.open('Sphinx of black quartz');
  await expect.poll(drawnWith).toBe('Caveat');
});

test('opening a note changes nothing, and undo cannot blank it', async ({ page, notes }) => {
  const seed = (core) => storeNote(core, 'Keep me', { updatedAt: '2026-12-24T09:00:00.000Z' });
  await notes.launch({ seed });
  await notes.open('Keep me');
  await notes.text.click();
  await page.keyboard.press('ControlOrMeta+z');
  await expect(notes.text).toHaveText('Keep me');
  await notes.back();
  await expect(notes.row('Keep me')).toContainText('24 Dec 2026');
});

test('a note that the editor cannot load is not saved over', async ({ phone, notes }) => {
  const content = [{ type: 'codeBlock', content: [{ type: 'text', text: 'still here' }] }];
  const contentJson = JSON.stringify({ type: 'doc', content });
  await notes.launch({ seed: (core) => storeNote(core, '', { title: 'Odd', contentJson }) });
  await notes.row('Odd').click();
  await expect(phone.text("This note can't be shown. It is kept as it was.")).toBeVisible();
  await phone.expectAccessible();
  await notes.back();
  await expect(notes.row('Odd')).toContainText('still here');
});

test('a failed save is shown and loses nothing', async ({ page, phone, notes }) => {
  await notes.launch({
    seed: (core) =>
      core.db.run(`CREATE TRIGGER full BEFORE INSERT ON notes WHEN NEW.title = 'Full'
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  });
  await notes.add('New note');
  await page.keyboard.type('Worth keeping');
  await phone.field('Title').fill('Full');
  await expect(page.getByRole('alert')).toContainText("Couldn't save the note");

  await phone.button('Back').click();
  await expect(page.getByRole('dialog', { name: 'Not saved' })).toBeVisible();
  await phone.button('Cancel').click();
  await phone.field('Title').fill('Room again');
  await expect(page.getByRole('alert')).toBeHidden();
  await notes.back();
  await expect(notes.row('Room again')).toContainText('Worth keeping');
});

test('pasted pages keep their words and fetch nothing', async ({ notes }) => {
  await notes.launch();
  await notes.add('New note');
  await notes.text.evaluate((element) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      `<h5>Pasted</h5><img src="/photo.png"><hr><pre>code</pre><ol start="x"><li>first</li></ol>
       <table><tr><td><a href="/page"><s>cell</s></a></td></tr></table>`,
    );
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect(notes.text.locator('img[src], a')).toHaveCount(0);
  await notes.back();
  await expect(notes.row('Pasted')).toContainText('code first cell');
});

test('pinned notes come first, an empty new note goes, and delete can be undone', async ({
  page,
  phone,
  notes,
}) => {
  const headings = page.getByRole('button', { name: /^Open / });
  await notes.launch({
    seed: async (core) => {
      await storeNote(core, 'Older', { updatedAt: '2027-01-01T09:00:00.000Z' });
      await storeNote(core, 'Newer');
    },
  });
  await notes.open('Older');
  await notes.fromMenu('Pin');
  await notes.back();
  await notes.open('Newer');
  await phone.field('Title').fill('Newest');
  await notes.back();
  await notes.add('New note');
  await notes.back();
  await expect(headings).toHaveCount(2);
  const top = async (heading) => (await notes.row(heading).boundingBox()).y;
  expect(await top('Older')).toBeLessThan(await top('Newest'));

  await notes.open('Newest');
  await notes.fromMenu('Delete');
  await expect(notes.row('Newest')).toBeHidden();
  await phone.button('Undo').click();
  await expect(notes.row('Newest')).toBeVisible();
});

test('the list reaches its oldest note, and keeps its place under the editor', async ({
  page,
  notes,
}) => {
  await notes.launch({
    seed: async (core) => {
      for (let number = 1; number <= 150; number++) {
        core.clock.epochMs += 1000;
        await storeNote(core, `Note ${number}`);
      }
    },
  });
  await notes.row('Note 150').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(notes.row('Note 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await notes.open('Note 1');
  await notes.back();
  await expect(notes.row('Note 1')).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Open Note/ }).count()).toBeLessThan(60);
});

test('the editor, its fonts and the recogniser are not loaded at start-up', async ({
  page,
  notes,
}) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  const heavy = () => urls.filter((url) => /NoteEditor|ScanScreen|\/ocr\/|Lora|Caveat/.test(url));
  await notes.launch();
  expect(heavy()).toEqual([]);
  await notes.add('New note');
  expect(heavy()).toEqual([expect.stringContaining('NoteEditor')]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`notes are accessible in ${colorScheme}`, async ({ page, phone, notes }) => {
    await page.emulateMedia({ colorScheme });
    await notes.launch({ seed: seedTrip });
    await expect(notes.row('Trip')).toBeVisible();
    await phone.expectAccessible();
    await notes.open('Trip');
    await phone.expectAccessible();
    for (const sheet of [/^Typeface/, 'Menu']) {
      await phone.button(sheet).click();
      await phone.expectAccessible();
      await phone.button('Cancel').click();
    }
  });
}
