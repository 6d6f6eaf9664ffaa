// Reads the source maps that `expo export` wrote, and fails if a phone bundle has development code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|__tests__|e2e|bench|server|node_modules\/(react-native-web|sql\.js))\//;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const sources: string[] = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`The source maps in ${directory} do not list app/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
