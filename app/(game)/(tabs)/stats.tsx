export { StatsTabScreen as default } from '@/components/stats/StatsTabScreen';
