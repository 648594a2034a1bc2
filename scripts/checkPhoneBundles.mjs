import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

// Usage: node scripts/checkPhoneBundles.mjs <directory written by `expo export --source-maps`>

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\//;

async function listSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((fileName) => fileName.endsWith('.map'));
  const mapTexts = await Promise.all(
    mapNames.map((fileName) => readFile(path.join(bundleDirectory, fileName), 'utf8')),
  );
  return mapTexts.flatMap((text) => JSON.parse(text).sources);
}

for (const platform of PLATFORMS) {
  const sources = await listSources(process.argv[2], platform);
  // Guards against a change of path format that would make the pattern match nothing.
  if (!sources.some((source) => /^\/?src\/App\.js$/.test(source))) {
    throw new Error(`the ${platform} source map does not list src/App.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
