import { useTranslation } from '@/core/i18n/I18nProvider';
import { type DisplayName, getTaxonDisplayName } from '@/core/observation/displayName';
import type { AlbumNode } from '@/db/album/albumQueries';

export function useAlbumTitle({ path }: AlbumNode): DisplayName {
  const { t, language } = useTranslation();
  const taxon = path.at(-1);
  return taxon ? getTaxonDisplayName(taxon, language) : { text: t('album.title'), isItalic: false };
}
