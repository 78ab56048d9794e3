/** Compiles the production entry to Hermes bytecode for iOS and Android, and checks its size and its sources. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;

execSync('expo export --platform ios --platform android --source-maps', {
  cwd: 'frontend',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://setka.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const directory = join('frontend/dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new Error(`directory=${directory} has no Hermes bundle`);
  }

  const bundlePath = join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const devSources = sources.filter((source) => source.includes('frontend/dev/'));
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB from ${sources.length} modules`);

  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle's size=${size} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
}
