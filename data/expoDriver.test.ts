import { openExpoDriver } from './expoDriver';

// As expo-sqlite's SQLiteStatement: it can run again until it is finalized, which fails after a failure.
const mockStatements = [];
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const raw = new (require('better-sqlite3'))(':memory:');
    return {
      execAsync: async (source) => void raw.exec(source),
      closeAsync: async () => void raw.close(),
      async prepareAsync(source) {
        const [native, state] = [raw.prepare(source), { isFinalized: false, hasFailed: false }];
        mockStatements.push(state);
        return {
          async executeAsync(params) {
            if (state.isFinalized) throw new Error('Access to closed resource');
            state.hasFailed = true;
            const rows = native.reader ? native.all(params) : (native.run(params), []);
            state.hasFailed = false;
            return { getAllAsync: async () => rows };
          },
          async finalizeAsync() {
            state.isFinalized = true;
            if (state.hasFailed) throw new Error('Error finalizing statement');
          },
        };
      },
    };
  },
}));

const unfinalized = () => mockStatements.filter(({ isFinalized }) => !isFinalized).length;
beforeEach(() => void (mockStatements.length = 0));

test('a statement is prepared once, and again after a failure that keeps its cause', async () => {
  const driver = await openExpoDriver();
  await driver.script('CREATE TABLE doses (day UNIQUE)');
  const insert = (day) => driver.run('INSERT INTO doses VALUES (?)', [day]);
  await insert(1);
  await insert(2);
  await expect(insert(2)).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  expect(mockStatements).toHaveLength(1);
  await insert(3);
  expect(await driver.all('SELECT sum(day) AS total FROM doses')).toEqual([{ total: 6 }]);
});

test('only the latest are kept, and closing finalizes them', async () => {
  const driver = await openExpoDriver();
  for (let count = 0; count < 200; count++) {
    await Promise.all([driver.all(`SELECT ${count}`), driver.all(`SELECT ${count}`)]);
  }
  expect(unfinalized()).toBe(50);
  await driver.close();
  expect(unfinalized()).toBe(0);
});
