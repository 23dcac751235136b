import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { openRecording } from '@/dev/recordings/openRecording';
import type { Recording } from '@/dev/recordings/recording';
import { listModuleNames } from '@/dev/scripts/listModuleNames';
import { resolveArgumentPath, runCommand } from '@/dev/scripts/runCommand';

const REPORT_DIRECTORY = path.join(__dirname, 'reports');

interface ReportModule {
  createReport: (recording: Recording) => object[] | Promise<object[]>;
}

async function writeReportRows(): Promise<number> {
  const [reportName, directory, ...extraArguments] = process.argv.slice(2);
  const reportNames = listModuleNames(REPORT_DIRECTORY);
  if (!reportName || !directory || extraArguments.length > 0) {
    throw new Error(`Usage: npm run replay -- <${reportNames.join('|')}> <directory>`);
  }
  if (!reportNames.includes(reportName)) {
    throw new Error(`Unknown report "${reportName}": expected one of ${reportNames.join(', ')}`);
  }

  const moduleUrl = pathToFileURL(path.join(REPORT_DIRECTORY, `${reportName}.ts`));
  const { createReport }: ReportModule = await import(moduleUrl.href);
  const recording = openRecording(resolveArgumentPath(directory));
  // Every report needs the bootstrap. Reading it first rejects a directory that is no recording.
  recording.readGame();
  const rows = await createReport(recording);
  if (rows.length === 0) console.error(`Report "${reportName}" has no rows for ${directory}`);
  else console.log(rows.map((row) => JSON.stringify(row)).join('\n'));
  return 0;
}

// A reader such as `head` closes the pipe before the last row.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

runCommand(writeReportRows);
