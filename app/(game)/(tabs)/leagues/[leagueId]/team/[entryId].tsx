export { LeagueTeamScreen as default } from '@/components/leagues/team/LeagueTeamScreen';
