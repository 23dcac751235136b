export { LeagueScreen as default } from '@/components/leagues/LeagueScreen';
