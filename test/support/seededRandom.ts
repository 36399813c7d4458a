export function createRandom(seed: number) {
  let state = seed;
  const pickInteger = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
  return { pickInteger, pickValue: <Value>(values: Value[]) => values[pickInteger(values.length)]! };
}
