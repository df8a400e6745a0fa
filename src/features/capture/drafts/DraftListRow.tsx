import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { appendNames } from '@/core/observation/appendContent';
import { useObservationName } from '@/core/observation/useObservationName';
import { openDraft } from '@/features/observation/navigation';
import { useMediaUri } from '@/services/useMediaUri';

import type { DraftSummary } from './listDraftSummaries';

interface DraftListRowProps {
  summary: DraftSummary;
  onDiscard: (summary: DraftSummary) => void;
}

export function DraftListRow({ summary, onDiscard }: DraftListRowProps): ReactNode {
  const { id, draft, taxon, time } = summary;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const getObservationName = useObservationName();
  const thumbUri = useMediaUri(draft?.media[0]?.thumbUri ?? null);
  const discardButton = (
    <IconButton
      icon={Trash}
      color="onSurfaceVariant"
      accessibilityLabel={t('capture.drafts.discard')}
      onPress={() => onDiscard(summary)}
    />
  );

  if (!draft) {
    return (
      <ListRow
        leading={<Thumbnail uri={null} fallbackIcon={FileQuestionMark} />}
        title={formatDateTime(time)}
        subtitle={t('editor.unreadableDraft')}
        trailing={discardButton}
      />
    );
  }

  const name = getObservationName({
    commonNames: appendNames(draft.commonNames, [draft.pendingName]),
    taxon,
  });
  const description = draft.base ? t('capture.drafts.unsavedChanges') : formatDateTime(time);
  const warning = draft.sighting?.position === null ? t('capture.drafts.noPosition') : null;

  return (
    <ListRow
      leading={<Thumbnail uri={thumbUri} />}
      title={<AppText scientific={name.isItalic}>{name.text}</AppText>}
      subtitle={description}
      accessibilityLabel={[t('capture.drafts.resume', { name: name.text }), description, warning]
        .filter(Boolean)
        .join(', ')}
      trailing={discardButton}
      onPress={() => openDraft(id)}
    >
      {warning !== null && (
        <AppText variant="secondary" color="warning">
          {warning}
        </AppText>
      )}
    </ListRow>
  );
}
