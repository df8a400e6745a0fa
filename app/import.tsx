export { ImportScreen as default } from '@/features/import/screen/ImportScreen';
