export { ObservationScreen as default } from '@/features/observation/detail/ObservationScreen';
