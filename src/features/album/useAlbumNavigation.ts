import { router, useNavigation } from 'expo-router';

interface AlbumNavigation {
  openChild: (taxonId: string) => void;
  /** A null `taxonId` opens the top level. */
  openAncestor: (taxonId: string | null) => void;
}

export function useAlbumNavigation(): AlbumNavigation {
  const navigation = useNavigation();

  function openAncestor(taxonId: string | null): void {
    if (taxonId === null) {
      router.dismissTo('/album');
      return;
    }
    // `dismissTo` compares only route names, and every taxon has the same one.
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findLastIndex(
      ({ params }) => params && 'taxonId' in params && params.taxonId === taxonId,
    );
    if (routeIndex === -1) router.replace({ pathname: '/album/[taxonId]', params: { taxonId } });
    else router.dismiss(routes.length - 1 - routeIndex);
  }

  return {
    openChild: (taxonId) => router.navigate({ pathname: '/album/[taxonId]', params: { taxonId } }),
    openAncestor,
  };
}
