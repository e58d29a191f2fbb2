// npm run screenshots -- --feature products --scenario list,detail --layout phone --language zh
const { parseArgs } = require('util');
const { runCommand } = require('./support/commands');

// In the order of the segments of a screenshot's test title.
const FILTER_NAMES = ['feature', 'scenario', 'layout', 'language'];

const { values } = parseArgs({
  options: {
    ...Object.fromEntries(FILTER_NAMES.map(name => [name, { type: 'string' }])),
    workers: { type: 'string', default: '1' },
  },
});

const titlePattern = FILTER_NAMES.map(
  name => `(${values[name]?.replaceAll(',', '|') ?? '[^/]+'})`,
).join('/');

runCommand('npx', [
  'playwright',
  'test',
  '--config=e2e/screenshots.config.js',
  `--workers=${values.workers}`,
  `--grep= ${titlePattern}$`,
]);
