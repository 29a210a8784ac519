import { titleError } from '@/domain/tasks/draftErrors';
import { momentOf } from '@/domain/time/moment';
import { readContents } from './readContents';

const now = momentOf('2027-01-04T10:00', 'Europe/London');
const read = (content, dateOrder?) =>
  readContents({ format: 'csv', fileName: 'a.csv', bytes: Buffer.from(content) }, now, undefined, {
    dateOrder,
  });
const dues = ({ tasks }) =>
  tasks.map((task) => [task.dueDate, task.dueTime].filter(Boolean).join(' '));
const column = (...dates) => ['title,due', ...dates.map((date) => `Task,"${date}"`)].join('\n');

describe('the shape of the file', () => {
  const clean =
    'title,date,time,done,notes\nRent,2027-01-25,09:30,no,"Ref 12, flat 3"\nCafé,,,yes,\n';
  const withSeparator = (separator) => clean.replace(/,(?! )/g, separator).replaceAll('"', '');

  test('a clean file', async () => {
    expect(await read(clean)).toMatchObject({
      tasks: [
        {
          title: 'Rent',
          body: 'Ref 12, flat 3',
          dueDate: '2027-01-25',
          dueTime: '09:30',
          status: 'open',
        },
        { title: 'Café', body: '', dueDate: null, dueTime: null, status: 'done' },
      ],
      problems: [],
    });
  });

  test.each([
    ['semicolons', withSeparator(';')],
    ['tabs', withSeparator('\t')],
    ['bars', withSeparator('|')],
    ["Excel's separator line", `sep=;\n${withSeparator(';')}`],
    ['a byte-order mark', `\ufeff${clean}`],
    ['Windows line endings', clean.replaceAll('\n', '\r\n')],
    ['old Mac line endings', clean.replaceAll('\n', '\r')],
    ['mixed line endings', clean.replace('\n', '\r\n')],
    ['spaces after the commas', clean.replace(/,(?! )/g, ', ')],
    ['blank rows', clean.replaceAll('\n', '\n\n,,,,\n  \n')],
    ['title lines', `My list, January\nName,Sam\n\n${clean}`],
    ['title lines with commas above semicolons', `Tasks, all, 2027\n${withSeparator(';')}`],
    [
      'other headings',
      clean.replace(/.*/, ' TASK NAME ,Due_Date (ISO),due time,Status,Description'),
    ],
    ['an extra column', clean.replace(/^(?=.)/gm, 'id,')],
    ['the header twice', clean.replace('Café', 'title,date,time,done,notes\nCafé')],
    ['a code fence', `\`\`\`csv\n${clean}\`\`\`\n`],
  ])('%s change nothing', async (_, text) => {
    const { tasks, problems } = await read(text);
    expect(tasks).toEqual((await read(clean)).tasks);
    expect(problems).toEqual([]);
  });

  test('a task named like a heading is still a task', async () => {
    const { tasks } = await read('Subject,Notes\nRent,\nTask,Done\n');
    expect(tasks.map((task) => task.title)).toEqual(['Rent', 'Task']);
  });

  test('content is the title only when nothing else is', async () => {
    expect((await read('Content\nRent')).tasks).toMatchObject([{ title: 'Rent', body: '' }]);
    expect((await read('Content,Title\nBy card,Rent')).tasks).toMatchObject([
      { title: 'Rent', body: 'By card' },
    ]);
  });

  test('unquoted commas lose nothing', async () => {
    expect((await read('Title\nMilk, eggs')).tasks[0].title).toBe('Milk, eggs');
    expect(await read('Title,Notes\nShop,Milk, eggs')).toMatchObject({
      tasks: [{ body: 'Milk\n\neggs' }],
      problems: [expect.stringMatching(/^Row 2 .* more cells than the header/)],
    });
  });

  test('names the columns that hold something and are not read', async () => {
    expect((await read('Title,Repeat,Tag\nRent,Monthly,')).unusedColumns).toEqual(['Repeat']);
  });

  test("Todoist's notes join the task above, and its sections are reported", async () => {
    const { tasks, problems } = await read(
      'TYPE,CONTENT,DESCRIPTION\nmeta,view_style=list,\nnote,Stray,\ntask,Rent,By card\nnote,First,\n,,\nnote,"Second\nline",\nsection,Garden,\ntask,Weed,',
    );
    expect(tasks).toMatchObject([
      { title: 'Rent', body: 'By card\n\nFirst\n\nSecond\nline' },
      { title: 'Weed', body: '' },
    ]);
    expect(problems).toEqual([
      'Row 3 (“Stray”): skipped, because it is a note with no task above it.',
      'Row 8 (“Garden”): skipped, because it is a section, not a task.',
    ]);
  });

  test('a row with no title is skipped and reported', async () => {
    expect(await read('Title,Due\n,2027-01-05')).toMatchObject({
      tasks: [],
      problems: ['Row 2: skipped, because it has no title.'],
    });
  });

  test('a long title keeps its rest in the body', async () => {
    const [task] = (await read(`Title,Notes\n${'🙂'.repeat(200)}and more,Own notes`)).tasks;
    expect(task).toMatchObject({ title: '🙂'.repeat(200), body: 'and more\n\nOwn notes' });
    expect(titleError(task.title)).toBeUndefined();
  });

  test.each([
    ['When,Where\nToday,Home', /no title column: it starts with “When,Where”/],
    ['Title,Notes\nRent,ok\n"Open,x\nNext,y', /^Row 3 has a quotation mark/],
    [Buffer.from('Title\nCafé', 'latin1'), /not UTF-8/],
    [Buffer.from('Title\nRent', 'utf16le'), /not UTF-8/],
    [' \n', /is empty/],
    [`Title\n${'a\n'.repeat(100_001)}`, /limit of 100,000 rows/],
  ])('refusal %# names its cause', (content, message) =>
    expect(read(content)).rejects.toThrow(message),
  );
});

describe('done', () => {
  test.each(['Yes', 'x', 'TRUE', '1', 'Completed', '✓'])(
    '%s is done, on no known day',
    async (word) => {
      const { tasks } = await read(`Title,Done\nRent,${word}`);
      expect(tasks).toMatchObject([{ status: 'done', completedAt: null, completedOn: null }]);
    },
  );

  test.each(['', 'No', 'false', '0', 'In progress', 'n/a'])('"%s" is open', async (word) => {
    expect(await read(`Title,Status\nRent,${word}`)).toMatchObject({
      tasks: [{ status: 'open' }],
      problems: [],
    });
  });

  test('a date says when', async () => {
    const { tasks } = await read('Title,Completed\nA,2026-07-01 18:00\nB,14 Sep');
    expect(tasks).toMatchObject([
      { status: 'done', completedOn: '2026-07-01', completedAt: '2026-07-01T17:00:00.000Z' },
      { status: 'done', completedOn: '2026-09-14' },
    ]);
  });

  test('an unknown word is reported', async () => {
    expect(await read('Title,Done\nRent,maybe')).toMatchObject({
      tasks: [{ status: 'open' }],
      problems: ['Row 2 (“Rent”): “maybe” is not a word for done, so the task is open.'],
    });
  });
});

describe('dates', () => {
  test.each([
    ['2027-03-05', '2027-03-05'],
    ['2027/3/5', '2027-03-05'],
    ['20270305', '2027-03-05'],
    ['2027-03-05T14:30', '2027-03-05 14:30'],
    ['2027-03-05 14:30:15.250', '2027-03-05 14:30'],
    ['20270305T143000Z', '2027-03-05 14:30'],
    ['2027-07-05T23:30:00Z', '2027-07-06 00:30'],
    ['2027-03-05T09:00:00+05:30', '2027-03-05 03:30'],
    ['2027-03-05 21:00:00 -0500', '2027-03-06 02:00'],
    ['Fri, 05 Mar 2027 14:30:00 GMT+1', '2027-03-05 13:30'],
    ['2027-03-05 00:00:00', '2027-03-05'],
    ['5 March 2027', '2027-03-05'],
    ['5th of March, 2027 at 7pm', '2027-03-05 19:00'],
    ['05-Mar-27', '2027-03-05'],
    ['Friday, March 5, 2027 12:15\u202fAM', '2027-03-05 00:15'],
    ['Sept. 14', '2027-09-14'],
    ['14 Sep 10:00', '2027-09-14 10:00'],
    ['14 Sept. 2pm', '2027-09-14 14:00'],
    ['2028-Sep-14th', '2028-09-14'],
    ['14-Sep-55', '2055-09-14'],
    ['31 Dec 9999', '9999-12-31'],
    ['14 Sep 10 am', '2027-09-14 10:00'],
    ['4 Jan', '2027-01-04'],
    ['3 Jan', '2028-01-03'],
    ['29 Feb', '2028-02-29'],
    ['25.3.27 9.05', '2027-03-25 09:05'],
    ['3/25/2027 12:00 PM', '2027-03-25 12:00'],
    ['25/3', '2027-03-25'],
    ['46412', '2027-01-25'],
    ['46412.395833', '2027-01-25 09:30'],
    ['N/A', ''],
  ])('%s is %s', async (cell, due) => {
    const contents = await read(column(cell));
    expect(dues(contents)).toEqual([due]);
    expect(contents.problems).toEqual([]);
  });

  test.each([
    '2027-02-30',
    '31/31/2027',
    'soon',
    'March 2027',
    '12',
    '0000-01-01',
    '1 Jan 0001',
    '5 Marchers',
    'tomorrow no reminder',
  ])('%s leaves the task undated and is reported', async (cell) => {
    expect(await read(column(cell))).toMatchObject({
      tasks: [{ dueDate: null }],
      problems: [`Row 2 (“Task”): “${cell}” is not a valid date, so the task is undated.`],
    });
  });

  test.each([
    ['2027-09-21 Urgent', '2027-09-21', 'Urgent'],
    ['2027-09-21 25:00', '2027-09-21', '25:00'],
    ['2027-09-21 1200 euros', '2027-09-21', '1200 euros'],
    ['2027-09-21 10:00-11:00', '2027-09-21 10:00', '-11:00'],
    ['2027-09-21 10:00 PST', '2027-09-21 10:00', 'PST'],
    ['21 Sep 10 guests', '2027-09-21', '10 guests'],
    ['Sep 21-23', '2027-09-21', '-23'],
  ])('%s keeps its date and reports the rest', async (cell, due, rest) => {
    const contents = await read(column(cell));
    expect(dues(contents)).toEqual([due]);
    expect(contents.problems).toEqual([`Row 2 (“Task”): “${rest}” after the date was left out.`]);
  });

  test.each([
    ['tomorrow', '2027-01-05', null],
    ['next friday at 3', '2027-01-15 15:00', null],
    ['every mon 8am', '2027-01-11 08:00', { freq: 'weekly', weekdays: [1], times: ['08:00'] }],
    ['2027-09-21 Monthly', '2027-09-21', { freq: 'monthly', monthDays: [{ nth: 21, of: 'day' }] }],
    ['2027-02-01 6:00 daily', '2027-02-01 06:00', { freq: 'daily', times: ['06:00'] }],
    ['2027-02-01 00:00 monthly', '2027-02-01', { freq: 'monthly', times: [] }],
    ['2017-09-21 Monthly', '2017-09-21', { freq: 'monthly' }],
    ['every! 3 days', '2027-01-04', { freq: 'daily', interval: 3, fromCompletion: true }],
  ])('"%s" is read as quick entry reads it', async (cell, due, repeat) => {
    const contents = await read(column(cell));
    expect(dues(contents)).toEqual([due]);
    expect(contents).toMatchObject({ tasks: [{ repeat }], problems: [] });
  });

  test('a date in words is read whole or not at all', async () => {
    expect(await read(column('every monday in term time'))).toMatchObject({
      tasks: [{ dueDate: null, repeat: null }],
      problems: [expect.stringContaining('“every monday in term time” is not a valid date')],
    });
  });

  test('a date in words takes the time column, and a done row does not repeat', async () => {
    const text = 'Title,Date,Time,Done\nA,every day,5:30,no\nB,every friday,,yes';
    expect(await read(text)).toMatchObject({
      tasks: [
        { dueDate: '2027-01-05', dueTime: '05:30', repeat: { times: ['05:30'] } },
        { dueDate: '2027-01-08', status: 'done', repeat: null },
      ],
      problems: ['Row 3 (“B”): it is done, so it does not repeat.'],
    });
  });

  test('a time cell beside words is read whole, or reported', async () => {
    const rows = ['"8am, 8pm",', '08:00 sharpish,', '09:00,true'].map(
      (rest) => `A,every day,${rest}`,
    );
    expect(await read(['Title,Date,Time,All day', ...rows].join('\n'))).toMatchObject({
      tasks: [['08:00', '20:00'], [], []].map((times) => ({ repeat: { times } })),
      problems: ['Row 3 (“A”): “08:00 sharpish” after the date was left out.'],
    });
  });

  test('numeric dates among words settle the order too', async () => {
    expect(dues(await read(column('by 1/15/2027', 'by 3/4/2027')))).toEqual([
      '2027-01-15',
      '2027-03-04',
    ]);
  });

  test('a time column', async () => {
    const times = ['7:05 pm', '0930', '0.75', '00:00', 'late'];
    const contents = await read(
      `Title,Date,Time\n${times.map((time) => `A,5 Mar,${time}\n`).join('')}B,,10:00`,
    );
    expect(contents.tasks.map((task) => task.dueTime)).toEqual([
      '19:05',
      '09:30',
      '18:00',
      '00:00',
      null,
      null,
    ]);
    expect(contents.problems).toEqual([
      expect.stringContaining('“late”'),
      expect.stringContaining('has no date'),
    ]);
  });

  test('a start date counts only when there is no due date column', async () => {
    expect(dues(await read('Subject,Start Date,Start Time\nA,5 Mar,10:00'))).toEqual([
      '2027-03-05 10:00',
    ]);
    expect(dues(await read('Task,Start Date,Start Time,Due\nA,5 Mar,10:00,9 Mar'))).toEqual([
      '2027-03-09',
    ]);
  });

  test('midnight is a time when other rows have times', async () => {
    expect(dues(await read(column('2027-03-05 00:00', '2027-03-05 08:00')))[0]).toBe(
      '2027-03-05 00:00',
    );
  });

  test("an all-day value is its zone's date, and a timed one is the phone's time", async () => {
    const rows = ['true,Asia/Tokyo', 'false,Asia/Tokyo', 'true,Nowhere'];
    const text = `Title,Due Date,Is All Day,Timezone\n${rows.map((row) => `A,2027-03-04T15:00:00+0000,${row}`).join('\n')}`;
    expect(dues(await read(text))).toEqual(['2027-03-05', '2027-03-04 15:00', '2027-03-04']);
  });

  test("with no all-day column, midnight in the row's zone is all day", async () => {
    const text =
      'Title,Due,Time zone\nA,2027-03-04T15:00:00Z,Asia/Tokyo\nB,2027-03-04T16:00:00Z,Asia/Tokyo';
    expect(dues(await read(text))).toEqual(['2027-03-05', '2027-03-04 16:00']);
  });

  test('one date settles the order for the whole file, whatever was chosen', async () => {
    const monthFirst = await read(column('03/05/2027', '03/25/2027'), 'dayFirst');
    const dayFirst = await read(column('03/05/2027', '25/03/2027'), 'monthFirst');
    expect([dues(monthFirst)[0], dues(dayFirst)[0]]).toEqual(['2027-03-05', '2027-05-03']);
    expect([monthFirst.openDateOrder, dayFirst.openDateOrder]).toEqual([undefined, undefined]);
  });

  test('dates that allow both orders leave the choice open, day first by default', async () => {
    const text = column('04/04/2027', '03/05/2027');
    expect((await read(text)).openDateOrder).toEqual({ example: '03/05/2027', order: 'dayFirst' });
    expect(dues(await read(text))[1]).toBe('2027-05-03');
    expect(dues(await read(text, 'monthFirst'))[1]).toBe('2027-03-05');
  });

  test('dates that need both orders leave it open, and those that do not fit are reported', async () => {
    const contents = await read(column('25/03/2027', '03/26/2027'));
    expect(dues(contents)).toEqual(['2027-03-25', '']);
    expect(contents.openDateOrder.example).toBe('03/26/2027');
    expect(contents.problems).toHaveLength(1);
  });
});
