import { GAME_SERVER_PORT } from './gameServerPort';
import { openRecording } from './recordings/openRecording';
import { SAMPLE_ENTRY_IDS, SAMPLE_LOGINS } from './sampleSeason/sampleIds';
import { resolveArgumentPath, runCommand, runExpo } from './scripts/runCommand';
import { CONTROL_PREFIX } from './server/controlApi';
import { startFakeGameServer, type FakeGameServer } from './server/startFakeGameServer';

/** A team can be followed only if the recording has its summary, `entry/{id}.json`. */
function listFollowableEntryIds(recordingDirectory: string | undefined): number[] {
  if (!recordingDirectory) return [SAMPLE_ENTRY_IDS.sampleTeam];
  const recording = openRecording(recordingDirectory);
  return recording.listEntryIds().filter((id) => recording.filePaths.includes(`entry/${id}.json`));
}

function printInstructions(server: FakeGameServer, recordingDirectory: string | undefined): void {
  const { email, password } = SAMPLE_LOGINS.manager;
  console.log(`
Fake game server: ${recordingDirectory ?? 'sample season'}
  Team ID       ${listFollowableEntryIds(recordingDirectory).join(', ') || 'none recorded'}
  Test login    ${email} / ${password}
  Control page  http://localhost:${server.port}${CONTROL_PREFIX}
`);
}

async function startDevelopment(): Promise<number> {
  const directoryArgument = process.env.GAME_RECORDING_DIRECTORY;
  const recordingDirectory = directoryArgument ? resolveArgumentPath(directoryArgument) : undefined;
  // Every interface, as with Metro, so that a phone on the LAN reaches the server.
  const server = await startFakeGameServer({
    host: '0.0.0.0',
    port: GAME_SERVER_PORT,
    recordingDirectory,
  });

  try {
    printInstructions(server, recordingDirectory);
    // Headless mode skips the DevTools download and Bonjour, but it also removes the QR code.
    return await runExpo(['start', 'dev', '--go', ...process.argv.slice(2)], {
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    });
  } finally {
    await server.close();
  }
}

runCommand(startDevelopment);
