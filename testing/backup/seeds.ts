/** The seeds of a property test. `RUNS` and `FIRST_SEED` in the environment ask for others. */
export function seeds(usualCount: number) {
  const first = Number(process.env.FIRST_SEED ?? 0);
  return Array.from({ length: Number(process.env.RUNS ?? usualCount) }, (_, run) => first + run);
}
