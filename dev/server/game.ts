import { getSampleJson } from '@/dev/sampleSeason/getSampleResponse';
import {
  getMomentTimeMs,
  MATCH_DAY_MOMENTS,
  MOMENTS,
  type Moment,
} from '@/dev/sampleSeason/moments';

import { createJsonReply, createJsonTextReply, NOT_FOUND_REPLY, type Reply } from './http';
import type { Recording } from './recording';

/** The moment, the clock and the public data. */
export interface Game {
  getMoment(): Moment;
  /** Also sets the clock to the time of `moment`. */
  setMoment(moment: Moment): void;
  /** Advances to the next match day moment and returns it. `confirmed` is the last. */
  stepMatchDay(): Moment;
  getNowMs(): number;
  /** Moves only the clock. The data stays that of the moment. */
  setNowMs(nowMs: number): void;
  getPublicReply(path: string, moment: Moment): Reply;
}

const UNKNOWN_ENTRY_REPLY = createJsonReply(404, { detail: 'No Entry matches the given query.' });

export function getPreviousMoment(moment: Moment): Moment {
  const previous = MOMENTS[MOMENTS.indexOf(moment) - 1] ?? moment;
  return previous === 'maintenance' ? getPreviousMoment(previous) : previous;
}

export function createGame(initialMoment: Moment, recording: Recording | undefined): Game {
  let moment = initialMoment;
  let clockOffsetMs = 0;

  function setNowMs(nowMs: number): void {
    clockOffsetMs = nowMs - Date.now();
  }

  function setMoment(newMoment: Moment): void {
    const momentTimeMs = getMomentTimeMs(newMoment);
    setNowMs(recording?.captureTimeMs ?? momentTimeMs);
    moment = newMoment;
  }

  setMoment(initialMoment);
  return {
    getMoment: () => moment,
    setMoment,
    stepMatchDay() {
      setMoment(MATCH_DAY_MOMENTS[MATCH_DAY_MOMENTS.indexOf(moment) + 1] ?? moment);
      return moment;
    },
    getNowMs: () => Date.now() + clockOffsetMs,
    setNowMs,
    getPublicReply(path, dataMoment) {
      const json = recording ? recording.getJson(path) : getSampleJson(path, dataMoment);
      if (json !== undefined) return createJsonTextReply(200, json);
      return /^entry\/\d+\/$/.test(path) ? UNKNOWN_ENTRY_REPLY : NOT_FOUND_REPLY;
    },
  };
}
