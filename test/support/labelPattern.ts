/** A row's label lists its title and then its details, so a string matches the label's first part. */
export function buildLabelPattern(name: string | RegExp) {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[$()*+.?[\]]/g, '\\$&')}(,|$)`) : name;
}
