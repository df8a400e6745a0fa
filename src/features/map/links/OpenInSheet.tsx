import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconComponent } from '@/components/Icon';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useOpenUrl } from '@/components/useOpenUrl';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';
import { useSettings } from '@/stores/settingsStore';
import { useToast } from '@/stores/toastStore';
import type { Position } from '@/types/position';

import { listMapLinks, type MapLink } from './mapLinks';

const ICONS: Record<MapLink['app'], IconComponent> = {
  appleMaps: MapIcon,
  mapChooser: MapIcon,
  googleMaps: MapPin,
  openStreetMap: Globe,
  geoportal: Mountain,
};

interface OpenInSheetProps extends OverlayProps {
  position: Position;
  /** The name on the other app's pin. */
  label: string;
}

export function OpenInSheet({ position, label, ...overlayProps }: OpenInSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { clipboard } = useServices();
  const { coordFormat } = useSettings();
  const { showToast } = useToast();
  const openUrl = useOpenUrl();
  const coordinates = formatPosition(position, coordFormat);
  const links = listMapLinks({ position, label, language, isAndroid: Platform.OS === 'android' });

  function copyCoordinates(): void {
    // Other apps do not parse the no-break spaces that group the digits of an LV95 value.
    clipboard.copyText(coordinates.text.replace(/(\d)\s(?=\d)/g, '$1')).then(
      () => showToast({ message: t('map.openIn.copied'), tone: 'success' }),
      () => showToast({ message: t('map.openIn.copyFailed'), tone: 'error' }),
    );
  }

  return (
    <ActionSheet
      {...overlayProps}
      title={t('map.openIn.title')}
      subtitle={
        <>
          <AppText variant="monoSmall">{coordinates.text}</AppText>
          {coordinates.isFallback && `\n${t('position.lv95Fallback')}`}
        </>
      }
      actions={[
        ...links.map(({ app, url }) => ({
          label: t(`map.openIn.${app}`),
          icon: ICONS[app],
          onPress: () => openUrl(url),
        })),
        { label: t('map.openIn.copy'), icon: Copy, onPress: copyCoordinates },
      ]}
    />
  );
}
