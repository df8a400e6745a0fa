import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PhotoTile } from '@/components/PhotoTile';
import { Thumbnail } from '@/components/Thumbnail';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { AlbumChild } from '@/db/album/albumQueries';
import { getPathIcon } from '@/features/taxonomy/getGroupIcon';
import { TaxonCaption } from '@/features/taxonomy/TaxonCaption';
import { useMediaUri } from '@/services/useMediaUri';
import type { TaxonSummary } from '@/types/taxon';

import { useAlbumNavigation } from './useAlbumNavigation';

const COVER_ASPECT_RATIO = 5 / 3;

interface AlbumChildItemProps {
  child: AlbumChild;
  parentPath: readonly TaxonSummary[];
}

/** A tile with a cover for a recorded taxon, and a list row for any other. */
export function AlbumChildItem({ child, parentPath }: AlbumChildItemProps): ReactNode {
  const { t, language, formatNumber } = useTranslation();
  const { openChild } = useAlbumNavigation();
  const { isNarrow } = useBreakpoint();
  const coverUri = useMediaUri(child.coverThumbUri);
  const { text, isItalic } = getTaxonDisplayName(child, language);
  const icon = getPathIcon([...parentPath, child]);
  const count = child.observationCount;

  const itemProps = {
    title: <AppText scientific={isItalic}>{text}</AppText>,
    subtitle: <TaxonCaption taxon={child} />,
    accessibilityLabel: `${text}, ${t('common.observationCount', { count })}`,
    onPress: () => openChild(child.id),
  };

  if (count === 0) {
    return (
      <ListRow
        {...itemProps}
        leading={<Thumbnail uri={null} fallbackIcon={icon} />}
        value={formatNumber(count)}
        showChevron
      />
    );
  }
  return (
    <PhotoTile
      {...itemProps}
      title={text}
      scientific={isItalic}
      uri={coverUri}
      fallbackIcon={icon}
      aspectRatio={COVER_ASPECT_RATIO}
      badge={isNarrow && <Badge tone="overPhoto" label={formatNumber(count)} />}
      trailing={!isNarrow && <Badge label={formatNumber(count)} />}
    />
  );
}
