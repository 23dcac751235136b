export { PlayerDetailScreen as default } from '@/components/players/detail/PlayerDetailScreen';
