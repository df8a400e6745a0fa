import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName, isItalicRank } from '@/core/observation/displayName';
import { spacing } from '@/core/theme/tokens';
import type { TaxonSummary } from '@/types/taxon';

import { openAlbumNode } from '../../navigation';

const LINK_HIT_SLOP = { top: 10, bottom: 10 };

/** `path` runs from the root to the observation's taxon. Each group links to its Album node. */
export function TaxonPath({ path }: { path: readonly TaxonSummary[] }): ReactNode {
  const { t, language } = useTranslation();
  const scientificName = path.at(-1)?.name ?? '';
  // The scientific name above the path already shows its genus and species.
  const groups = path.filter(
    ({ name, rank }) => !(isItalicRank(rank) && scientificName.startsWith(name)),
  );

  return (
    <View style={styles.path}>
      {groups.map((group, index) => {
        const name = getTaxonDisplayName(group, language);
        return (
          <Touchable
            key={group.id}
            role="link"
            accessibilityLabel={name.text}
            accessibilityHint={t('detail.showInAlbum')}
            hitSlop={LINK_HIT_SLOP}
            onPress={() => openAlbumNode(group.id)}
            style={styles.link}
          >
            <AppText variant="label" color="primary">
              <AppText scientific={name.isItalic}>{name.text}</AppText>
              {index < groups.length - 1 && ' ›'}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  link: { flexShrink: 1, paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
