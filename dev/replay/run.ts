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

async function printReport(): Promise<number> {
  const [reportName, directory] = process.argv.slice(2);
  const reportNames = listModuleNames(REPORT_DIRECTORY);
  if (!reportName || !directory) {
    throw new Error(`Usage: npm run replay -- <${reportNames.join('|')}> <directory>`);
  }
  if (!reportNames.includes(reportName)) {
    throw new Error(`Unknown report "${reportName}": expected one of ${reportNames.join(', ')}`);
  }

  const moduleUrl = pathToFileURL(path.join(REPORT_DIRECTORY, `${reportName}.ts`));
  const { createReport }: ReportModule = await import(moduleUrl.href);
  const rows = await createReport(openRecording(resolveArgumentPath(directory)));
  if (rows.length === 0) {
    throw new Error(`No input files for report "${reportName}" in ${directory}`);
  }
  console.log(rows.map((row) => JSON.stringify(row)).join('\n'));
  return 0;
}

runCommand(printReport);
