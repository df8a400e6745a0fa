import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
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
  const { isWide } = useBreakpoint();
  const styles = useStyles();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const selectedId = openedId ?? defaultObservationId ?? null;
  // A narrow window only hides the pane, so that rotating the device keeps a form that it opened.
  const [paneId, setPaneId] = useState<string | null>(null);
  if (isWide && paneId !== selectedId) setPaneId(selectedId);

  function showSuccessor(successorId: string | null): void {
    setOpenedId(successorId);
    setPaneId(successorId);
  }

  return (
    <View style={styles.container}>
      <View style={styles.listPane}>
        <ObservationSelectionContext
          value={isWide ? { selectedId, openObservation: setOpenedId } : ROUTE_SELECTION}
        >
          {children}
        </ObservationSelectionContext>
      </View>
      {paneId !== null && (
        <View style={isWide ? styles.detailPane : styles.hidden}>
          <ObservationDetailView
            observationId={paneId}
            onClose={defaultObservationId === undefined ? () => setOpenedId(null) : undefined}
            onRemoved={showSuccessor}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 1 },
  detailPane: { width: '45%', borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  hidden: { display: 'none' },
}));
