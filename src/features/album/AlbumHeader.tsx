import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LargeTitle } from '@/components/layout/LargeTitle';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { preventLineBreaks } from '@/core/text/whitespace';
import { spacing } from '@/core/theme/tokens';
import type { AlbumNode } from '@/db/album/albumQueries';
import { openDistribution } from '@/features/map/openDistribution';
import { TaxonBreadcrumb } from '@/features/taxonomy/TaxonBreadcrumb';
import { TaxonCaption } from '@/features/taxonomy/TaxonCaption';

import { EditTreeButton } from './EditTreeButton';
import { useAlbumNavigation } from './useAlbumNavigation';
import { useAlbumTitle } from './useAlbumTitle';

interface AlbumHeaderProps {
  node: AlbumNode;
  viewSwitch: ReactNode;
}

export function AlbumHeader({ node, viewSwitch }: AlbumHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { openAncestor } = useAlbumNavigation();
  const title = useAlbumTitle(node);
  const taxon = node.path.at(-1);
  const countsText = [
    t('common.observationCount', { count: node.observationCount }),
    taxon?.rank !== 'species' && t('common.speciesCount', { count: node.speciesCount }),
  ]
    .filter((text) => text !== false)
    .map(preventLineBreaks)
    .join(' · ');

  return (
    <View>
      {taxon ? (
        <>
          <View style={styles.breadcrumb}>
            <TaxonBreadcrumb
              rootLabel={t('album.title')}
              ancestors={node.path.slice(0, -1)}
              onSelect={openAncestor}
            />
          </View>
          <LargeTitle
            title={title.text}
            scientific={title.isItalic}
            subtitle={
              <>
                <TaxonCaption taxon={taxon} showRank /> · {countsText}
              </>
            }
          />
        </>
      ) : (
        <LargeTitle
          title={title.text}
          subtitle={countsText}
          actions={<EditTreeButton size="small" />}
        />
      )}
      <View style={styles.controls}>
        <Button
          label={t('album.showDistribution')}
          icon={MapIcon}
          variant="tonal"
          onPress={() => openDistribution({ taxonId: taxon?.id })}
          style={styles.control}
        />
        {Boolean(viewSwitch) && <View style={styles.control}>{viewSwitch}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the padding of the title.
  breadcrumb: { zIndex: 1, paddingHorizontal: spacing.lg, marginBottom: -spacing.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md / 2,
  },
  control: { flexGrow: 1, flexBasis: 280 },
});
