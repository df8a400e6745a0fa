import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { RestoreSummary } from '../restore/summarizeRestore';

const ROWS = [
  { type: 'observations', icon: BookOpen },
  { type: 'sightings', icon: Eye },
  { type: 'media', icon: Images },
  { type: 'taxa', icon: ListTree },
] as const;

export function ChangeTable({ summary: { mode, counts } }: { summary: RestoreSummary }): ReactNode {
  const { t, formatNumber } = useTranslation();

  return (
    <ListGroup>
      {ROWS.map(({ type, icon }) => {
        const { addedCount, updatedCount } = counts[type];
        const title = t(`backup.recordTypes.${type}`);
        const addedText = `${mode === 'merge' && addedCount > 0 ? '+' : ''}${formatNumber(addedCount)}`;
        const updatedText =
          updatedCount > 0 ? t('backup.preview.updated', { total: updatedCount }) : undefined;
        return (
          <ListRow
            key={type}
            icon={icon}
            title={title}
            subtitle={updatedText}
            accessory={
              <AppText
                variant="bodyStrong"
                color={addedCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
              >
                {addedText}
              </AppText>
            }
            accessibilityLabel={[`${title}: ${addedText}`, updatedText].filter(Boolean).join(', ')}
          />
        );
      })}
    </ListGroup>
  );
}
