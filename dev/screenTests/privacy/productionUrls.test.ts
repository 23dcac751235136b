import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = 'app bootstrap components constants hooks lib services types widgets';
const ORIGIN_PATTERN = /\b(http|ws)s?:\/\/[\w.:-]+/g;

function listProductionFiles() {
  const sourceFiles = SOURCE_DIRECTORIES.split(' ')
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath));
  return ['index.ts', 'app.json', ...sourceFiles];
}

test('production code names only the game and account services, over HTTPS', () => {
  const origins = listProductionFiles().flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(ORIGIN_PATTERN) ?? [],
  );

  expect([...new Set(origins)].sort()).toEqual([
    'https://account.premierleague.com',
    'https://fantasy.premierleague.com',
  ]);
});
