import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { MediaKind } from '@/types/media';

/** The carousel has a fixed height, which larger text would overflow. */
const MAX_FONT_SCALE = 1.3;

export function UnavailableMedia({ kind }: { kind: MediaKind }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Icon icon={kind === 'photo' ? ImageOff : VideoOff} size={36} color="onSurfaceVariant" />
      <AppText variant="bodyStrong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`detail.media.${kind}Unavailable`)}
      </AppText>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('detail.media.unavailableMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
  },
});
