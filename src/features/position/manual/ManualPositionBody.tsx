import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { SupportingText } from '@/components/SupportingText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import { PickerMap } from '@/features/map/PickerMap';
import type { LocationFix, Position } from '@/types/position';

import { CoordinateFields } from './CoordinateFields';
import {
  type CoordinateFieldName,
  createManualValues,
  type ManualPositionValues,
  readPosition,
} from './manualPositionForm';
import { PositionBanner } from '../PositionBanner';
import { isLocationBlocked } from '../tracker/watchLocation';
import { useCurrentPosition } from '../useCurrentPosition';

interface ManualPositionBodyProps {
  values: ManualPositionValues;
  onChange: (values: ManualPositionValues) => void;
  initialCenter?: Position | null;
  onSelectFix?: (fix: LocationFix) => void;
}

export function ManualPositionBody({
  values,
  onChange,
  initialCenter,
  onSelectFix,
}: ManualPositionBodyProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLocateRequested, setIsLocateRequested] = useState(false);
  const { access, fix } = useCurrentPosition(isLocateRequested);
  const [focusedName, setFocusedName] = useState<CoordinateFieldName | null>(null);

  /** The fields are below the map, where the keyboard would cover them. */
  function scrollToFields(): void {
    if (focusedName) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollBody ref={scrollViewRef} onLayout={scrollToFields}>
      {isLocationBlocked(access) && <PositionBanner notice={access} />}
      <Card style={[styles.map, !isTablet && !isLocationBlocked(access) && styles.fullWidthMap]}>
        <PickerMap
          position={readPosition(values)}
          onChange={(position) => onChange(createManualValues(position, values.format))}
          initialCenter={initialCenter}
          userPosition={fix}
          isLocating={isLocateRequested && fix === null && !isLocationBlocked(access)}
          onLocate={isLocationBlocked(access) ? undefined : () => setIsLocateRequested(true)}
        />
      </Card>
      <CoordinateFields
        focusedName={focusedName}
        onFocusChange={setFocusedName}
        values={values}
        onChange={onChange}
      />
      <SupportingText>{t('position.manual.hint')}</SupportingText>
      {fix && onSelectFix && (
        <Button
          variant="text"
          size="small"
          icon={LocateFixed}
          label={t('position.useCurrent')}
          onPress={() => onSelectFix(fix)}
          style={styles.link}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200 },
  fullWidthMap: { minHeight: 240, marginHorizontal: -spacing.lg, borderWidth: 0, borderRadius: 0 },
  link: { alignSelf: 'flex-start' },
});
