export { ViewerScreen as default } from '@/features/observation/viewer/ViewerScreen';
