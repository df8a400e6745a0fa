export { AlbumLayout as default } from '@/features/album/AlbumLayout';

// A link to a taxon keeps the top level beneath it in the stack.
export const unstable_settings = { anchor: 'index' };
