import { type ReactNode, type Ref, type RefObject, useImperativeHandle, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { SightingFields } from '@/features/sighting/SightingFields';
import type { SightingFormValue } from '@/features/sighting/sightingForm';
import { useSightingChecks } from '@/features/sighting/useSightingChecks';
import { WereYouHereDialog } from '@/features/sighting/WereYouHereDialog';

import type { DraftSession } from '../../draft/draftSession';

export interface SightingSectionHandle {
  /** Calls `onPassed` once the sighting is valid and "Were you here?" is answered. */
  checkSighting: (onPassed: () => void) => void;
}

interface SightingSectionProps {
  ref: Ref<SightingSectionHandle>;
  session: DraftSession;
  /** The parent, which is scrolled to this section when a check fails. */
  scrollRef: RefObject<ScrollView | null>;
  onKeepAsDraft: () => void;
}

/** The first sighting of a new observation. Saved sightings are edited on the detail screen. */
export function SightingSection(props: SightingSectionProps): ReactNode {
  const value = useStore(props.session.store, ({ draft }) => draft.sighting);
  return value && <SightingControls {...props} value={value} />;
}

function SightingControls({
  ref,
  session,
  scrollRef,
  onKeepAsDraft,
  value,
}: SightingSectionProps & { value: SightingFormValue }): ReactNode {
  const { t } = useTranslation();
  const offsetRef = useRef(0);
  const onPassedRef = useRef<() => void>(null);
  const hasOnlyVideos = useStore(
    session.store,
    ({ draft: { media } }) => media.length > 0 && media.every(({ kind }) => kind === 'video'),
  );

  function changeSighting(sighting: SightingFormValue): void {
    session.updateDraft({ sighting });
  }

  const { error, runChecks, dialogProps } = useSightingChecks({
    value,
    onChange: changeSighting,
    onPassed: () => onPassedRef.current?.(),
    onFailed: () => scrollRef.current?.scrollTo({ y: offsetRef.current }),
  });

  useImperativeHandle(ref, () => ({
    checkSighting: (onPassed) => {
      onPassedRef.current = onPassed;
      runChecks();
    },
  }));

  return (
    <View
      style={styles.section}
      onLayout={({ nativeEvent }) => (offsetRef.current = nativeEvent.layout.y)}
    >
      <SectionLabel title={t('position.title')} />
      <SightingFields
        value={value}
        error={error}
        isVideo={hasOnlyVideos}
        onChange={changeSighting}
        onRefine={session.refineSighting}
        onKeepAsDraft={onKeepAsDraft}
      />
      <WereYouHereDialog {...dialogProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
