import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import type { ObservationContent } from '@/db/observations/observationWrites';

interface ContentSummaryProps {
  content: ObservationContent;
  sightingCount: number;
  hasEditDraft?: boolean;
}

/** Lists what a deletion removes or a merge keeps. */
export function ContentSummary({
  content,
  sightingCount,
  hasEditDraft = false,
}: ContentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoCount = content.media.filter((item) => item.kind === 'photo').length;
  const rows = [
    { icon: Eye, key: 'common.sightingCount', count: sightingCount },
    { icon: ImageIcon, key: 'detail.contents.photos', count: photoCount },
    { icon: Video, key: 'detail.contents.videos', count: content.media.length - photoCount },
    { icon: Tag, key: 'detail.contents.names', count: content.commonNames.length },
    { icon: NotebookText, key: 'detail.contents.notes', count: content.notesMd.trim() ? 1 : 0 },
    { icon: Pencil, key: 'detail.delete.draft', count: hasEditDraft ? 1 : 0 },
  ] as const;

  return (
    <View style={styles.list}>
      {rows
        .filter(({ count }) => count > 0)
        .map(({ icon, key, count }) => (
          <View key={key} style={styles.row}>
            <Icon icon={icon} size={18} color="onSurfaceVariant" />
            <AppText variant="secondary" style={styles.label}>
              {t(key, { count })}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.surfaceVariant,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
