/** The fitted constants of the model. `npm run backtest -- <directory> --fit` prints them. */
export const PARAMETERS = {
  clubs: {
    averageGoals: 1.45,
    homeFactor: 1.1,
    attackPerDifficulty: 0.2,
    concessionPerDifficulty: 0.2,
    attackPriorMatches: 10,
    concessionPriorMatches: 10,
  },
  goals: { DEF: 0.04, MID: 0.1, FWD: 0.25, priceExponent: 1.2, priorMatches: 8, scale: 1 },
  assists: { DEF: 0.05, MID: 0.12, FWD: 0.07, priceExponent: 1, priorMatches: 8, scale: 1.3 },
  defence: { DEF: 7.5, MID: 8, FWD: 4.5, priorMatches: 3, slope: 5, midpoint: 0.95 },
  saves: { per90: 2.9, priorMatches: 15, attackExponent: 0.6 },
  bonus: {
    GK: 0.05,
    DEF: 0.03,
    MID: 0.05,
    FWD: 0.02,
    perGoalPoint: 0.25,
    perAssistPoint: 0.15,
    perCleanSheetPoint: 0.1,
  },
  appearance: {
    intercept: -2.2,
    recentMinutes: 2.5,
    lastMinutes: 1.5,
    recentAppearances: 1.5,
    minutesPerAppearance: 0.5,
    ownership: 0.3,
    price: 0.5,
    transferTrend: 0.5,
    goalkeeper: -1,
  },
  longAppearance: {
    intercept: -1.8,
    recentMinutes: 2,
    lastMinutes: 1.5,
    recentAppearances: 0,
    minutesPerAppearance: 1,
    ownership: 0.2,
    price: 0.2,
    transferTrend: 0.3,
    goalkeeper: 3,
  },
  selection: { recencyDecay: 0.6, doubtExponent: 1.5 },
};

export type ModelParameters = typeof PARAMETERS;
