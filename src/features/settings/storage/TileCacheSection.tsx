import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { SupportingText } from '@/components/SupportingText';
import { formatByteCount } from '@/core/i18n/formatByteCount';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_CACHE_BYTES } from '@/features/map/tiles/tileStore';
import { useTileCacheUsage } from '@/features/map/tiles/useTileCacheUsage';

export function TileCacheSection(): ReactNode {
  const { t } = useTranslation();
  const { byteCount, clearCache, isClearing } = useTileCacheUsage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmCacheDeletion(): void {
    setIsDialogVisible(false);
    clearCache();
  }

  return (
    <>
      <SupportingText>
        {t('storage.mapsHint', { size: formatByteCount(MAX_CACHE_BYTES, t) })}
      </SupportingText>
      <Button
        variant="outline"
        label={t('storage.clearMaps')}
        disabled={byteCount === 0}
        loading={isClearing}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        title={t('storage.clearTitle')}
        message={t('storage.clearMessage')}
        actions={[
          { label: t('storage.clear'), variant: 'destructive', onPress: confirmCacheDeletion },
        ]}
      />
    </>
  );
}
