export { PlayerComparisonScreen as default } from '@/components/players/comparison/PlayerComparisonScreen';
