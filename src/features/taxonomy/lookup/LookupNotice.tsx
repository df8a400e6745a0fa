import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import Split from 'lucide-react-native/icons/split';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { IconHeading } from '@/components/IconHeading';
import { useTranslation } from '@/core/i18n/I18nProvider';

const ICONS = { noMatch: SearchX, homonym: Split, offline: WifiOff, unavailable: CloudAlert };

interface LookupNoticeProps {
  name: string;
  outcome: { kind: keyof typeof ICONS; higherTaxonName?: string };
}

/** Explains an outcome that is not a match. */
export function LookupNotice({ name, outcome }: LookupNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { kind, higherTaxonName } = outcome;

  return (
    <IconHeading
      icon={ICONS[kind]}
      title={t(`lookup.${kind}.title`)}
      message={
        higherTaxonName
          ? t('lookup.higherRank', { name, groupName: higherTaxonName })
          : t(`lookup.${kind}.message`, { name })
      }
    />
  );
}
