export { UnidentifiedScreen as default } from '@/features/album/UnidentifiedScreen';
