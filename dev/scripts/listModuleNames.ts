import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The names of the TypeScript modules in `directory`, without tests and without the extension. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}
