// Fails unless `npm run build` has left Hermes bytecode for both platforms, with no development module in it.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert.match(bundle, /\.hbc$/);
  assert.ok(sources.includes('/platform/phoneServices.ts'), `${platform} bundle lacks the phone adapters`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|node_modules\/sql\.js)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
