export { PickTeamScreen as default } from '@/components/lineup/PickTeamScreen';
