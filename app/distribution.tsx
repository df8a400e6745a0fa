export { DistributionScreen as default } from '@/features/distribution/DistributionScreen';
