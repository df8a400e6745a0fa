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
  const { sizeBytes, clearCache, isClearing } = useTileCacheUsage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmClear(): void {
    setIsDialogOpen(false);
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
        disabled={sizeBytes === 0}
        loading={isClearing}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        visible={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={t('storage.clearTitle')}
        message={t('storage.clearMessage')}
        actions={[{ label: t('storage.clear'), variant: 'destructive', onPress: confirmClear }]}
      />
    </>
  );
}
