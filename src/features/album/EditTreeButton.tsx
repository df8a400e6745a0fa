import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createFilterParams } from '@/core/observation/filterParams';

interface EditTreeButtonProps {
  /** The tree editor opens expanded to this taxon. */
  taxonId?: string;
  size?: 'small';
}

export function EditTreeButton({ taxonId, size }: EditTreeButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.edit')}
      accessibilityLabel={t('taxonomy.tree.title')}
      variant="text"
      size={size}
      onPress={() =>
        router.navigate({ pathname: '/tree', params: createFilterParams({ taxonId }) })
      }
    />
  );
}
