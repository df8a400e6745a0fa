import { router } from 'expo-router';

export function openObservation(observationId: string): void {
  router.navigate({ pathname: '/observation/[observationId]', params: { observationId } });
}

export function openDraft(draftId: string): void {
  router.navigate({ pathname: '/editor', params: { draftId } });
}

export function openEditor(observationId: string): void {
  router.navigate({ pathname: '/editor', params: { observationId } });
}

export function openAlbumNode(taxonId: string): void {
  // From a screen above the tabs, `navigate` alone would push a second tab navigator.
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/album/[taxonId]', params: { taxonId } }, { withAnchor: true });
}
