import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { IconComponent } from '@/components/Icon';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonSummary } from '@/types/taxon';

import { TaxonBrowser } from './TaxonBrowser';

export interface TaxonPickerProps extends OverlayProps {
  value: string | null;
  /** Called before `onClose`. */
  onChange: (taxon: TaxonSummary | null) => void;
  title?: string;
  /** Labels the row that selects null. */
  clearLabel?: string;
}

interface ExistingTaxonPickerProps extends TaxonPickerProps {
  clearIcon?: IconComponent;
  /** By default, the row is shown while `value` is set. */
  showsClearRow?: boolean;
  renderSearchFooter?: (query: string) => ReactNode;
}

/** Selects a taxon of any rank by searching or browsing. */
export function ExistingTaxonPicker(props: ExistingTaxonPickerProps): ReactNode {
  return props.visible && <PickerOverlay {...props} />;
}

function PickerOverlay({
  value,
  onChange,
  onClose,
  title,
  clearLabel,
  clearIcon = CircleSlash,
  showsClearRow,
  renderSearchFooter,
}: ExistingTaxonPickerProps): ReactNode {
  const { t } = useTranslation();
  const [groupHistory, setGroupHistory] = useState<(string | null)[]>([]);

  function selectTaxon(taxon: TaxonSummary | null): void {
    onChange(taxon);
    onClose();
  }

  function openGroup(groupId: string | null): void {
    Keyboard.dismiss();
    const historyIndex = groupHistory.indexOf(groupId);
    setGroupHistory(
      historyIndex === -1 ? [...groupHistory, groupId] : groupHistory.slice(0, historyIndex + 1),
    );
  }

  function closeGroupOrPicker(): void {
    if (groupHistory.length === 0) onClose();
    else setGroupHistory(groupHistory.slice(0, -1));
  }

  const clearRow = (showsClearRow ?? value !== null) && (
    <ListGroup>
      <ListRow
        icon={clearIcon}
        title={clearLabel ?? t('taxonomy.picker.clear')}
        onPress={() => selectTaxon(null)}
      />
    </ListGroup>
  );

  return (
    <FullScreenOverlay visible onClose={closeGroupOrPicker}>
      <Screen>
        <ScreenHeader title={title ?? t('taxonomy.picker.title')} onBack={closeGroupOrPicker} />
        <TaxonBrowser
          groupId={groupHistory.at(-1)}
          selectedId={value}
          topLevelHeader={clearRow}
          renderSearchFooter={renderSearchFooter}
          onSelect={selectTaxon}
          onOpenGroup={openGroup}
          onSearch={() => setGroupHistory([])}
        />
      </Screen>
    </FullScreenOverlay>
  );
}
