import { listPlayers } from '@/lib/domain/game/gameIndex';
import {
  createPriceContext,
  predictPriceChange,
  type PriceContext,
} from '@/lib/domain/prices/pricePrediction';
import { formatAvailability } from '@/lib/format/availability';
import { formatPrice } from '@/lib/format/numbers';
import type { GameIndex } from '@/types/game';
import type { PushMessage, SquadNews } from '@/types/notification';
import type { Player } from '@/types/player';

function describeAvailability(player: Player, season: number): PushMessage {
  const { id, name, news, flaggedAtMs } = player;
  const availability = formatAvailability(player);
  return {
    id: `${season}:injury:${id}:${availability}:${flaggedAtMs}`,
    kind: 'injury',
    title: availability === null ? `${name} is available` : `${name}: ${availability}`,
    body: news || 'He is in your squad.',
    path: `/player/${id}`,
  };
}

function describePriceChange(
  player: Player,
  season: number,
  context: PriceContext,
): PushMessage | null {
  const { direction, expectedChange } = predictPriceChange(player, context);
  const timeMs = expectedChange?.timeMs ?? null;
  if (direction === 'none' || (timeMs !== null && timeMs <= context.nowMs)) return null;
  return {
    id: `${season}:price:${player.id}:${direction}:${player.priceTenths}:${timeMs}`,
    kind: 'price',
    title: `${player.name} is likely to ${direction === 'up' ? 'rise' : 'fall'} in price`,
    body: `Now ${formatPrice(player.priceTenths)}. This is an estimate for the next price update.`,
    path: '/stats?view=prices',
  };
}

/** The messages for what has changed since `previous`. A player's first observation gives none. */
export function updateSquadNews(
  previous: SquadNews,
  playerIds: readonly number[],
  game: GameIndex,
  nowMs: number,
): { news: SquadNews; messages: PushMessage[] } {
  const priceContext = createPriceContext(game, nowMs);
  const news: SquadNews = [];
  const messages: PushMessage[] = [];
  for (const player of listPlayers(game, playerIds)) {
    const currentMessages = [
      describeAvailability(player, game.season),
      describePriceChange(player, game.season, priceContext),
    ].filter((message) => message !== null);
    const previousIds = previous.find(({ playerId }) => playerId === player.id)?.messageIds;
    if (previousIds)
      messages.push(...currentMessages.filter(({ id }) => !previousIds.includes(id)));
    news.push({ playerId: player.id, messageIds: currentMessages.map(({ id }) => id) });
  }
  return { news, messages };
}
