/** The seed of the generated tests. Set `TEST_SEED` to try other sequences and inputs. */
export const TEST_SEED = Number(process.env.TEST_SEED ?? 1);
