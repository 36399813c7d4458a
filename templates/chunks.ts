export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  const length = Math.ceil(values.length / chunkSize);
  return Array.from({ length }, (_, index) => values.slice(index * chunkSize, (index + 1) * chunkSize));
}
