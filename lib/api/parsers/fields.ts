import { z } from 'zod';

import { CHIP_NAMES, type ChipName } from '@/types/game';

export const optionalNumber = z.number().nullish();
export const optionalText = z.string().nullish();

export function parseTimestamp(text: string): number {
  const timeMs = Date.parse(text);
  if (Number.isNaN(timeMs)) throw new Error(`Invalid timestamp: ${text}`);
  return timeMs;
}

export function parseOptionalTimestamp(text: string | null | undefined): number | null {
  return text ? parseTimestamp(text) : null;
}

/** The service sends decimals as strings. A missing statistic counts as 0. */
export function parseDecimal(text: string | null | undefined): number {
  return Number(text) || 0;
}

/** The service reports "unranked" as 0 or null. */
export function parseRank(rank: number | null | undefined): number | null {
  return rank || null;
}

/** Null for no chip, and for a chip that this version does not know. */
export function parseChipName(name: string | null | undefined): ChipName | null {
  return CHIP_NAMES.find((chip) => chip === name) ?? null;
}

export function joinNames(firstName?: string | null, lastName?: string | null): string {
  return `${firstName ?? ''} ${lastName ?? ''}`.trim();
}
