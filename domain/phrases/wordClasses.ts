// Kinds of ordinary English word, as far as telling a schedule from a title needs them.
export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Prepositions, conjunctions, determiners and pronouns. A word before one does not describe it. */
export const FUNCTION_WORDS = wordSet(`
  a about after again all an and apart around as at before between but by during each every except for
  from her his i if in inside into is it its me my near next no not of off on only onto or our out
  outside over per please pls re regarding since so than that the their then this through till to
  under unless until up using via w we when while with within without you your
  aside besides despite inc incl including minus omit plus throughout towards upon he she they him them
  who which some`);

/** What a number counts when it is neither a time nor a date. */
export const MEASURES = wordSet(`
  mg mcg ug g kg lb lbs oz ml l iu cc k km mi m cm mm ft inch inches mile miles metres meters litre
  litres liter liters pint pints cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons unit
  units tablet tablets tab tabs pill pills capsule capsules cap caps drop drops puff puffs spray
  sprays sachet sachets scoop scoops patch dose glass glasses bottle bottles can cans bag bags pack
  page pages steps reps sets laps lengths people guests kids adults pounds quid dollars bucks euro
  euros percent % price size full min mins minute minutes h hr hrs hour hours`);

/** What a number names when it follows: "room 4", "psalm 23:1". */
export const LABELS = wordSet(`
  room rm flat apt apartment suite unit floor level gate seat row platform terminal stand bay route
  chapter chapters ch page pages pg p pp verse psalm section sections question questions exercise exercises problems module part episode ep
  version v no number size grade ratio score`);

/** The verbs that a task usually starts with. */
export const TASK_VERBS = wordSet(`
  add apply ask attend bake book bring buy call cancel change charge check clean collect confirm
  close cook do don't dont drink drive drop eat email empty feed fetch file fill finish fix get give go inject
  leave make meet message mow order pack pay phone pick post practice practise prep prepare print
  put read refill remember renew replace return review ring see send sign submit take tell text
  tidy update use visit walk wash water wear write`);

export const STREETS = wordSet(`
  street st road rd avenue ave lane ln drive way close court place square crescent terrace
  boulevard blvd gardens`);
