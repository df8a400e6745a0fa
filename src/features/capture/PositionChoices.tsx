import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { LocationFix } from '@/types/position';
import type { SightingInput } from '@/types/sighting';

interface PositionChoicesProps {
  previousSighting: SightingInput | null;
  onSelectPrevious: (previousSighting: SightingInput) => void;
  onSelectFix: (fix: LocationFix) => void;
  onOpenMap: () => void;
}

export function PositionChoices({
  previousSighting,
  onSelectPrevious,
  onSelectFix,
  onOpenMap,
}: PositionChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { access, fix } = useCurrentPosition();
  const noFixReason = isLocationBlocked(access) ? 'unavailable' : 'searching';

  return (
    <ListGroup>
      {previousSighting && (
        <ListRow
          icon={Copy}
          title={t('quickRecord.position.previous')}
          subtitle={formatDateTime(previousSighting.observedAt)}
          onPress={() => onSelectPrevious(previousSighting)}
        />
      )}
      <ListRow
        icon={LocateFixed}
        title={t('position.useCurrent')}
        subtitle={fix ? undefined : t(`position.badge.${noFixReason}`)}
        accessory={fix && <AccuracyBadge />}
        disabled={fix === null}
        onPress={() => fix && onSelectFix(fix)}
      />
      <ListRow
        icon={MapIcon}
        title={t('sighting.wereYouHere.map')}
        showChevron
        onPress={onOpenMap}
      />
    </ListGroup>
  );
}
