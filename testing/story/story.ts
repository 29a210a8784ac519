// What a story may say. See "Inspect" in docs/development.md.
import { IANAZone } from 'luxon';
import * as v from 'valibot';

/** `Date` would roll 30 February over into March. */
function exists(text: string) {
  const date = new Date(`${text}${text.includes('T') ? 'Z' : ''}`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

const written = (pattern: RegExp, form: string) =>
  v.pipe(
    v.string(),
    v.check((text) => pattern.test(text) && exists(text), `Expected a real ${form}`),
  );

const localTime = written(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/, 'YYYY-MM-DDTHH:mm');
const dated = written(/^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/, 'YYYY-MM-DD or YYYY-MM-DDTHH:mm');
const due = v.nullish(dated, null);
const zone = v.pipe(v.string(), v.check(IANAZone.isValidZone, 'No such time zone'));
const title = v.string();

/** Each kind of step is known by the field of its name. */
const STEPS = {
  type: v.strictObject({
    type: v.string(),
    remind: v.optional(v.array(v.pipe(v.number(), v.integer(), v.minValue(0)))),
    insist: v.optional(v.number()),
  }),
  at: v.strictObject({ at: localTime }),
  close: v.strictObject({ close: v.literal(true) }),
  fly: v.strictObject({ fly: zone }),
  tick: v.strictObject({ tick: title, due }),
  untick: v.strictObject({ untick: title, due }),
  skip: v.strictObject({ skip: title, due }),
  move: v.strictObject({ move: title, due, to: dated, onward: v.optional(v.boolean()) }),
  press: v.strictObject({ press: v.picklist(['done', 'snooze']), on: title, due: dated }),
};

const STORY = v.object({
  platform: v.picklist(['android', 'ios']),
  zone,
  now: localTime,
  steps: v.array(v.looseObject({})),
});

export type Story = v.InferOutput<typeof STORY>;
export type Step<Kind extends keyof typeof STEPS = keyof typeof STEPS> = v.InferOutput<
  (typeof STEPS)[Kind]
>;

function read<Schema extends v.GenericSchema>(schema: Schema, input: unknown) {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${v.getDotPath(issue) ?? 'story'}: ${issue.message}.`);
}

export const readStory = (input: unknown): Story => read(STORY, input);

export function readStep(input: object): Step {
  const [, schema] = Object.entries(STEPS).find(([kind]) => kind in input) ?? [];
  if (!schema) throw new Error(`A step is one of ${Object.keys(STEPS).join(', ')}.`);
  return read(schema, input);
}
