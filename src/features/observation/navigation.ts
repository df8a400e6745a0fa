import { router } from 'expo-router';

export function openEditor(observationId: string): void {
  router.navigate({ pathname: '/editor', params: { observationId } });
}

export function openAlbumNode(taxonId: string): void {
  router.navigate({ pathname: '/album/[taxonId]', params: { taxonId } });
}
