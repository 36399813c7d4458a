// Rebuilds assets/fonts/Icons.ttf with only the Ionicons that the source names; the whole font is 390 kB.
const { execFileSync } = require('node:child_process');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const SOURCE_DIRECTORIES = ['components', 'hooks', 'theme'];
const ioniconsDirectory = path.join(
  path.dirname(require.resolve('@expo/vector-icons/package.json')),
  'build/vendor/react-native-vector-icons',
);

async function writeIconFont() {
  const allGlyphs = JSON.parse(readFileSync(path.join(ioniconsDirectory, 'glyphmaps/Ionicons.json'), 'utf8'));
  const grepArguments = ['grep', '--untracked', '-hoE', `['"][a-z-]+['"]`, '--', ...SOURCE_DIRECTORIES];
  const stringLiterals = new Set(execFileSync('git', grepArguments, { encoding: 'utf8' }).match(/[a-z-]+/g));
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => stringLiterals.has(name)));

  const wholeFont = readFileSync(path.join(ioniconsDirectory, 'Fonts/Ionicons.ttf'));
  writeFileSync(
    'assets/fonts/Icons.ttf',
    await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs))),
  );
  writeFileSync('assets/fonts/iconGlyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

writeIconFont();
