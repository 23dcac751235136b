import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { runCommand, runExpo } from './runCommand';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e)\/|\.test\.tsx?$/;
/** Its presence proves that the source paths have the form that the pattern expects. */
const ENTRY_SOURCE = '/index.ts';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

function printSizes(outputDirectory: string): void {
  const metadataText = readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = metadataSchema.parse(JSON.parse(metadataText));
  const formatTotalSize = (filePaths: string[]): string => {
    const sizes = [...new Set(filePaths)].map(
      (filePath) => statSync(path.join(outputDirectory, filePath)).size,
    );
    return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
  };
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const assetSize = formatTotalSize(assets.map((asset) => asset.path));
    console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
  }
}

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or a test file`);
}

/** Exports the production entry for both platforms and rejects bundles with development code. */
async function checkExport(): Promise<number> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'armband-export-'));
  try {
    const exitCode = await runExpo([
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    if (exitCode !== 0) return exitCode;
    for (const platform of PLATFORMS) {
      checkSources(platform, listBundledSources(outputDirectory, platform));
    }
    printSizes(outputDirectory);
    return 0;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

runCommand(checkExport);
