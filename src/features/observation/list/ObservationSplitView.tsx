import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { ObservationSelectionContext, ROUTE_SELECTION } from './observationSelection';
import { ObservationDetailView } from '../detail/ObservationDetailView';

interface ObservationSplitViewProps extends PropsWithChildren {
  /** Keeps the pane open. Without it, the pane opens on a selection and can be closed. */
  defaultObservationId?: string;
}

/** In a wide window, shows the observation that is selected in `children` beside them. */
export function ObservationSplitView({
  defaultObservationId,
  children,
}: ObservationSplitViewProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const selectedId = openedId ?? defaultObservationId ?? null;

  return (
    <View style={styles.container}>
      <View style={styles.listPane}>
        <ObservationSelectionContext
          value={isWide ? { selectedId, openObservation: setOpenedId } : ROUTE_SELECTION}
        >
          {children}
        </ObservationSelectionContext>
      </View>
      {isWide && selectedId !== null && (
        <View style={styles.detailPane}>
          <ObservationDetailView observationId={selectedId} onRemoved={setOpenedId} />
          {defaultObservationId === undefined && (
            <IconButton
              icon={X}
              variant="overPhoto"
              accessibilityLabel={t('common.close')}
              onPress={() => setOpenedId(null)}
              style={[styles.closeButton, { top: insets.top + spacing.xs }]}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 1 },
  detailPane: { width: '45%', borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  closeButton: { position: 'absolute', left: spacing.lg },
}));
