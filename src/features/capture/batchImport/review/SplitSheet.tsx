import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { ItemThumbnail } from './ItemThumbnail';
import type { BatchGroup } from '../batchGroup';

interface SplitSheetProps {
  group: BatchGroup;
  /** Each of `itemIndexes` starts a new group. */
  onSplit: (itemIndexes: number[]) => void;
  onClose: () => void;
}

export function SplitSheet({ group, onSplit, onClose }: SplitSheetProps): ReactNode {
  const { t } = useTranslation();
  const laterIndexes = group.items.map((_item, index) => index).slice(1);

  function submitSplit(itemIndexes: number[]): void {
    onClose();
    onSplit(itemIndexes);
  }

  return (
    <BottomSheet
      visible
      title={t('batchImport.split.title')}
      subtitle={t('batchImport.split.hint')}
      footer={
        <Button
          variant="outline"
          label={t('batchImport.split.all')}
          onPress={() => submitSplit(laterIndexes)}
        />
      }
      onClose={onClose}
    >
      <View style={styles.items}>
        {group.items.map((item, index) => (
          <View key={item.media.id} style={styles.item}>
            <ItemThumbnail item={item} />
            {index < group.items.length - 1 && (
              <IconButton
                icon={Scissors}
                variant="tonal"
                accessibilityLabel={t('batchImport.split.after', { number: index + 1 })}
                onPress={() => submitSplit([index + 1])}
              />
            )}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
