export { TeamCompareScreen as default } from '@/components/leagues/compare/TeamCompareScreen';
