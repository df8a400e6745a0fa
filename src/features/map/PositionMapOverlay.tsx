import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { OpenInSheet } from './links/OpenInSheet';
import { MapView } from './MapView';
import type { MapPoint } from './page/protocol';

export function PositionMapOverlay({
  point,
  visible,
  onClose,
}: OverlayProps & { point: MapPoint }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <FullScreenOverlay visible={visible} onClose={onClose}>
        <Screen>
          <ScreenHeader title={t('map.title')} onClose={onClose} />
          <MapView mode="browse" position={point} style={styles.map} />
          <BottomBar>
            <Button
              label={t('map.openIn.title')}
              icon={ExternalLink}
              onPress={() => setIsSheetVisible(true)}
            />
          </BottomBar>
        </Screen>
      </FullScreenOverlay>
      <OpenInSheet
        position={point}
        label={t('map.position')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
