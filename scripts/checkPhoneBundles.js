// Checks the output of `expo export`: each bundle is within its budget and holds nothing from dev/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 6_500_000;
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);

  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle is over ${MAX_BUNDLE_BYTES} bytes.`);
  assert.ok(
    sources.includes('/src/App.js'),
    'Source paths are no longer relative to the project root.',
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|test|testdata)\//.test(source)),
    [],
  );
}
