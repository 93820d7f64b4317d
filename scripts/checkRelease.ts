import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Exports both phone bundles and generates both native projects. Neither needs a phone SDK.

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\/|\.test\.tsx?$|\/react-native-web\//;
const NATIVE_PROJECT_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';

function runExpo(args: string[], cwd = '.'): void {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: 'inherit' });
}

function checkBundle(exportDirectory: string, platform: string): void {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName ?? 'missing.hbc');
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle holds development code: ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${size}`);
  }
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);
}

/** Works on a copy, with placeholders for the Firebase files, so that the checkout is untouched. */
function generateNativeProjects(projectDirectory: string): void {
  for (const name of NATIVE_PROJECT_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  writeFileSync(path.join(projectDirectory, 'google-services.json'), '{}');
  writeFileSync(path.join(projectDirectory, 'GoogleService-Info.plist'), EMPTY_PLIST);
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

const exportDirectory = 'output/release';
runExpo(['export', '--source-maps', '--output-dir', exportDirectory]);
PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'offcuff-prebuild-'));
try {
  generateNativeProjects(projectDirectory);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
