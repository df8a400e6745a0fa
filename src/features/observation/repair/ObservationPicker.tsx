import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { FormColumn } from '@/components/layout/FormColumn';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { Observation, ObservationSummary } from '@/types/observation';

import { ObservationPickerList } from './ObservationPickerList';

interface ObservationPickerProps {
  title: string;
  /** Not listed itself. Observations of its taxon are listed first. */
  source: Observation;
  /** Scrolls with the list, above its first row. */
  header: ReactNode;
  onSelect: (observation: ObservationSummary) => void;
  onClose: () => void;
}

export function ObservationPicker(props: ObservationPickerProps): ReactNode {
  return (
    <FullScreenOverlay visible onClose={props.onClose}>
      <PickerScreen {...props} />
    </FullScreenOverlay>
  );
}

function PickerScreen({ title, onClose, ...listProps }: ObservationPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader title={title} onClose={onClose} />
      <FormColumn style={styles.column}>
        <View style={styles.search}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('repair.picker.search')}
          />
        </View>
        <ObservationPickerList {...listProps} searchText={searchText} />
      </FormColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
