// The words by which English narrows, shifts or hedges a time. Most are closed classes.
import { wordSet } from '@/domain/phrases/wordClasses';

/** They qualify a schedule from anywhere in the phrase. */
export const QUALIFIERS = wordSet(`
  ago alternate alternating approx approximately barring depending during except excepted excepting
  excl excluded excluding every ish maybe occasionally only onward onwards otherwise perhaps
  permitting possibly provided providing regularly roughly sometimes tapering tbc tbd thereafter
  thrice throughout til twice unless until usually whenever while whilst yesterday
  assuming b4 closest however nearest occasional whichever earlier started prior w/c pcm bd tds tid qds qid qd qod qhs prn nocte mane b.i.d t.i.d q.i.d`);

/** They qualify the part that follows them. */
export const LEADING_QUALIFIERS = wordSet(`
  after all almost and any around before between beyond bi but either ev even few following last most
  nearly neither never next no nor not odd or other past previous second semi several
  since some than then third within`);
/** They qualify a repeat that follows them: "up to twice a day". */
export const REPEAT_QUALIFIERS = wordSet('about least max maximum minimum of to');
/** They say which of the days that follow them: "school nights". */
export const SORTS_OF_DAY = wordSet('school work holiday payday moon');
/** They qualify a period that follows them: "mid March". */
export const PERIOD_QUALIFIERS = wordSet('early late later mid sometime');

/** They qualify a part from any later place. */
export const TRAILING_QUALIFIERS = wordSet(`
  after again apart before begin beginning between but earlier early either else end ending ends even
  finish following gap gaps increase increasing last late later least less max maximum min minimum
  minus more most neither never next no nor not odd or other pause plus previous random reduce
  reducing remind reminder repeat since skip skipping so start starting starts stop then through
  thru times twice within without dependent first onset post pre taper temporary weather`);

/** They make a word for a time say when: "in winter", "next term". */
export const GOVERNORS = wordSet(`
  after around at before by early following from in last late mid next on outside over per since this through
  thru within`);

export const UNITS = wordSet('day week wk weekday weekend fortnight month quarter year yr');
export const HOLIDAYS = wordSet(`
  christmas xmas easter thanksgiving halloween diwali eid hanukkah passover nye valentine's
  valentines year's payday`);
/** Stretches of the year, to which a repeat is often confined. */
export const SEASONS = wordSet(`
  spring summer autumn fall winter season term semester half-term term-time termtime lent advent
  ramadan hols`);
/** They stand for a date or a stretch only after a governor: "on her birthday". */
export const EVENTS = wordSet(`
  holiday vacation break moon solstice equinox birthday anniversary eve night time period cycle shift`);
/** Moments of a day that no clock gives. */
export const MOMENTS = wordSet(`
  sunrise sunset sundown dawn dusk daybreak nightfall bedtime breakfast lunch lunchtime dinner
  dinnertime supper tea teatime meal meals mealtimes food eating bed sleep waking work school class
  shower overnight eod cob`);

export const ZONES = wordSet(`
  utc gmt bst cet cest eet ist jst kst sgt hkt aest aedt acst awst nzst nzdt est edt et cst cdt ct
  mst mdt mt pst pdt pt eastern central mountain pacific zulu`);

/** Where a task is done, or what it is done to. After "in" or "on", any other word may be a time. */
export const PLACES = wordSet(`
  home house school nursery daycare college uni campus work office gym pool park hall library church
  club centre center clinic hospital surgery pharmacy chemist doctor gp bank shop store station town
  studio room kitchen garden garage fridge zoom teams skype online phone app account card
  eye eyes ear ears nostril nostrils nose mouth face skin hand hands arm arms leg legs foot feet knee
  knees thigh cat dog kids baby car side stomach water rash`);

export const ARTICLES = wordSet('a an the my our your his her their any');
export const JOINERS = wordSet('and then but');
/** What follows one is spoken of, and is not when the task is. */
export const TOPICS = wordSet('about re regarding');
export const TAKES_A_PERSON = wordSet(
  'and ask call email for from meet message pay phone ring see tell text to up visit with',
);
/** No day describes these: "call Friday asap". */
export const AFTERTHOUGHTS = wordSet('asap dr first latest online');
