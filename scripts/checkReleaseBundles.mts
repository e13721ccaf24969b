/** Exports the iOS and Android release bundles and fails on development code or excess size. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//;
const DEMO_LOGIN_STRINGS = ['longeron-demo', 'student@example.com', 'premium@example.com'];

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!canCompileBytecode) outputArguments.push('--no-bytecode');
  execFileSync('expo', ['export', ...platformArguments, ...outputArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  });
}

function findBundleFaults(platform: string): string[] {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.{hbc,js}`);
  if (!bundlePath) return ['no bundle was exported'];
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${bundle.length} bytes from ${sources.length} modules`);

  const faults = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEMO_LOGIN_STRINGS.filter((text) => bundle.includes(text)),
  ].map((item) => `the bundle contains ${item}`);
  if (!sources.includes('/src/App.tsx')) faults.push('the source map does not list /src/App.tsx');
  if (bundle.length > MAX_BUNDLE_BYTES) faults.push(`the bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return faults;
}

exportBundles();
for (const platform of PLATFORMS) {
  for (const fault of findBundleFaults(platform)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
