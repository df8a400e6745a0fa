export { AlbumScreen as default } from '@/features/album/AlbumScreen';
