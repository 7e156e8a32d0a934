/** Seeded options for fast-check: `quickRuns` cases, or as many as FUZZ_RUNS says. */
export const fuzzing = (quickRuns) => ({ seed: 1729, numRuns: Number(process.env.FUZZ_RUNS ?? quickRuns) });
