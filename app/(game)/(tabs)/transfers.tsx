export { TransfersScreen as default } from '@/components/transfers/TransfersScreen';
