export type MatchDayServices = object;
