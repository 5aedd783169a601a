import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Reads the source maps that `npm run build` writes, and fails when a bundle holds development code.

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const PRODUCTION_ENTRY = '/src/adapters/createNativeDependencies.ts';
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|server|scripts|node_modules\/(sql\.js|fflate|react-native-web))\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );

  // Without this, a change in the format of the paths would make the next check pass vacuously.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development`);
}
