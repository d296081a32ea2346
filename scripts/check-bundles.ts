/** Exports both phone bundles, then checks what they contain and the Android bytecode size. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const ANDROID_BUDGET_BYTES = 4_500_000;
// Source maps give paths from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

type Platform = 'android' | 'ios';

function exportBundles(outputDirectory: string): void {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  execFileSync(
    'npx',
    ['expo', 'export', ...platforms, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: PROJECT_ROOT,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    },
  );
}

function findBytecodePath(outputDirectory: string, platform: Platform): string {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No .hbc file in ${directory}`);
  return path.join(directory, fileName);
}

function findSourceErrors(outputDirectory: string, platform: Platform): string[] {
  const sourceMap = readFileSync(`${findBytecodePath(outputDirectory, platform)}.map`, 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);
  // If the path format changed, FORBIDDEN_SOURCE_PATTERN would match nothing and always pass.
  if (!sources.includes(ENTRY_SOURCE)) return [`The ${platform} source map lacks ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkBundles(outputDirectory: string): string[] {
  exportBundles(outputDirectory);
  const errors = [
    ...findSourceErrors(outputDirectory, 'android'),
    ...findSourceErrors(outputDirectory, 'ios'),
  ];
  const { size } = statSync(findBytecodePath(outputDirectory, 'android'));
  const budget = formatMegabytes(ANDROID_BUDGET_BYTES);
  console.log(`Android bytecode: ${formatMegabytes(size)} (budget ${budget})`);
  if (size > ANDROID_BUDGET_BYTES) {
    errors.push(`Android bytecode is ${size - ANDROID_BUDGET_BYTES} bytes over the budget`);
  }
  return errors;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'entretempo-bundles-'));
try {
  const errors = checkBundles(outputDirectory);
  errors.forEach((error) => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
