export { QuickListScreen as default } from '@/features/capture/quickList/QuickListScreen';
