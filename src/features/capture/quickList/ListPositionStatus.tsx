import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { PositionBanner } from '@/features/position/PositionBanner';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { useSettings } from '@/stores/settingsStore';
import type { Position } from '@/types/position';

import { getAccuratePosition } from '../instantSighting';

interface ListPositionStatusProps {
  listPosition: Position | null;
  onEdit: () => void;
}

/** Renders nothing while the list follows an accurate fix. */
export function ListPositionStatus({ listPosition, onEdit }: ListPositionStatusProps): ReactNode {
  const { t } = useTranslation();
  const { coordFormat } = useSettings();
  const { access, fix } = useCurrentPosition();

  function renderRow(title: string, subtitle?: string): ReactNode {
    return (
      <ListGroup>
        <ListRow icon={MapPin} title={title} subtitle={subtitle} showChevron onPress={onEdit} />
      </ListGroup>
    );
  }

  if (listPosition) {
    return renderRow(
      t('quickRecord.position.fixed'),
      formatPosition(listPosition, coordFormat).text,
    );
  }
  if (getAccuratePosition(fix)) return null;
  if (isLocationBlocked(access) || access === 'approximate') {
    return (
      <>
        <PositionBanner notice={access} />
        {renderRow(t('quickRecord.position.set'))}
      </>
    );
  }
  return renderRow(t('quickRecord.position.set'), t('quickRecord.position.waiting'));
}
