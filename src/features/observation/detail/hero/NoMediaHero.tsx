import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';
import { getPathIcon } from '@/features/taxonomy/getGroupIcon';
import type { TaxonSummary } from '@/types/taxon';

import { ContourLines } from './ContourLines';

interface NoMediaHeroProps {
  taxonPath: readonly TaxonSummary[];
  height: number;
  onAddPhotos: () => void;
}

export function NoMediaHero({ taxonPath, height, onAddPhotos }: NoMediaHeroProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const icon = taxonPath.length > 0 ? getPathIcon(taxonPath) : MapPin;

  return (
    <View style={[styles.hero, { minHeight: height }]}>
      <View style={styles.icon}>
        <ContourLines />
        <Icon icon={icon} size={56} color="primary" />
      </View>
      <Button variant="text" icon={ImagePlus} label={t('detail.addPhotos')} onPress={onAddPhotos} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  icon: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
