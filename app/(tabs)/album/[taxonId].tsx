export { AlbumTaxonScreen as default } from '@/features/album/AlbumScreen';
