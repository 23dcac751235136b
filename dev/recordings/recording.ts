import { parseResponse, type BodyParser } from '@/lib/api/parseResponse';
import { parseEntryHistory, parseEntryPicks, parseTransfers } from '@/lib/api/parsers/entryRecords';
import { parseDetailedFixtures } from '@/lib/api/parsers/fixtures';
import { parseGame } from '@/lib/api/parsers/game';
import { parseStandingsPage } from '@/lib/api/parsers/leagues';
import { parseLiveGameweek } from '@/lib/api/parsers/live';
import { buildGameIndex } from '@/lib/domain/game/gameIndex';
import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { buildScoreIndex } from '@/lib/domain/scoring/scoreIndex';
import type { EntryHistory, EntryPicks, Transfer } from '@/types/entry';
import type { DetailedFixture } from '@/types/fixture';
import type { GameIndex } from '@/types/game';
import type { StandingsPage } from '@/types/league';
import type { LiveGameweek } from '@/types/live';
import type { GameweekScore, ScoreIndex } from '@/types/score';

/** A recording has no response headers, so the time of each response is unknown. */
const GENERATED_AT_MS = 0;

/**
 * Reads response files through the app's own parsers, each on demand. It does no I/O itself, so the
 * benchmark can use it on Hermes.
 */
export class Recording {
  private game?: GameIndex;
  private fixtures?: DetailedFixture[];
  private readonly scoreIndexes = new Map<number, ScoreIndex>();

  /** @param filePaths Relative paths by API path, such as `event/19/live.json`. */
  constructor(
    readonly filePaths: readonly string[],
    readonly readText: (filePath: string) => string,
  ) {}

  parseFile<Result>(filePath: string, parseBody: BodyParser<Result>): Result {
    const response = { bodyText: this.readText(filePath), generatedAtMs: GENERATED_AT_MS };
    return parseResponse(filePath, response, parseBody);
  }

  listEntryIds(): number[] {
    return this.listIds(/^entry\/(\d+)\//);
  }

  listLiveGameweeks(): number[] {
    return this.listIds(/^event\/(\d+)\/live\.json$/);
  }

  listPicksGameweeks(entryId: number): number[] {
    return this.listIds(new RegExp(`^entry/${entryId}/event/(\\d+)/picks\\.json$`));
  }

  listClassicLeagueIds(): number[] {
    return this.listIds(/^leagues-classic\/(\d+)\//);
  }

  readGame(): GameIndex {
    this.game ??= buildGameIndex(this.parseFile('bootstrap-static.json', parseGame));
    return this.game;
  }

  /** The fixtures of the whole season. */
  readFixtures(): DetailedFixture[] {
    this.fixtures ??= this.parseFile('fixtures.json', parseDetailedFixtures);
    return this.fixtures;
  }

  readLiveGameweek(gameweek: number): LiveGameweek {
    return this.parseFile(`event/${gameweek}/live.json`, (body, generatedAtMs) =>
      parseLiveGameweek(body, generatedAtMs, gameweek),
    );
  }

  readScoreIndex(gameweek: number): ScoreIndex {
    const index =
      this.scoreIndexes.get(gameweek) ??
      buildScoreIndex(
        this.readGame().players,
        this.readLiveGameweek(gameweek),
        this.readFixtures().filter((fixture) => fixture.gameweek === gameweek),
      );
    this.scoreIndexes.set(gameweek, index);
    return index;
  }

  readEntryPicks(entryId: number, gameweek: number): EntryPicks {
    return this.parseFile(`entry/${entryId}/event/${gameweek}/picks.json`, (body) =>
      parseEntryPicks(body, entryId),
    );
  }

  /** Every picks file, ordered by entry and then by gameweek. */
  readAllPicks(): EntryPicks[] {
    return this.listEntryIds().flatMap((entryId) =>
      this.listPicksGameweeks(entryId).map((gameweek) => this.readEntryPicks(entryId, gameweek)),
    );
  }

  /** Each picks file repeats its history row and chip, so a full series replaces `history.json`. */
  readEntryHistory(entryId: number): EntryHistory {
    const filePath = `entry/${entryId}/history.json`;
    const gameweeks = this.listPicksGameweeks(entryId);
    const hasEveryGameweek = gameweeks.at(-1) === gameweeks.length;
    if (this.filePaths.includes(filePath) || !hasEveryGameweek) {
      return this.parseFile(filePath, parseEntryHistory);
    }
    const allPicks = gameweeks.map((gameweek) => this.readEntryPicks(entryId, gameweek));
    return {
      gameweeks: allPicks.map(({ summary }) => summary),
      playedChips: allPicks.flatMap(({ activeChip: chip, gameweek }) =>
        chip ? { chip, gameweek } : [],
      ),
    };
  }

  readTransfers(entryId: number): Transfer[] {
    return this.parseFile(`entry/${entryId}/transfers.json`, parseTransfers);
  }

  readStandingsPage(leagueId: number, page = 1): StandingsPage {
    return this.parseFile(
      `leagues-classic/${leagueId}/standings/page-${page}.json`,
      parseStandingsPage,
    );
  }

  /** Scores `entryPicks`, which can come from another recording of the same season. */
  scorePicks(entryPicks: EntryPicks): GameweekScore {
    const { entryId, gameweek } = entryPicks;
    const score = calculateGameweekScore(entryPicks, this.readScoreIndex(gameweek));
    if (!score) {
      throw new Error(
        `The picks of entryId=${entryId}, gameweek=${gameweek} contain a player missing from bootstrap-static.json`,
      );
    }
    return score;
  }

  /** The distinct numbers that `pattern` captures from the file paths, ascending. */
  private listIds(pattern: RegExp): number[] {
    const ids = this.filePaths.flatMap((filePath) => pattern.exec(filePath)?.[1] ?? []).map(Number);
    return [...new Set(ids)].sort((first, second) => first - second);
  }
}
