export const INDEPENDENCE_NOTICE =
  'Armband is independent. It is not affiliated with the league or the official game.';
