import { runCommand, runJest } from '@/dev/scripts/runCommand';

import { runOnWebBuild } from './harness/runOnWebBuild';

runCommand(() =>
  runOnWebBuild(() => runJest(['--config', 'e2e/jest.config.js', ...process.argv.slice(2)], {})),
);
