import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { Controller } from 'react-hook-form';
import { type ScrollView, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { TaxonField } from '@/features/taxonomy/picker/TaxonField';

import { AutosaveBanner } from './AutosaveBanner';
import { ExistingObservationOffer } from './ExistingObservationOffer';
import { ExitGuard } from './ExitGuard';
import { CommonNamesField } from './fields/CommonNamesField';
import { NotesField } from './fields/NotesField';
import { SightingSection, type SightingSectionHandle } from './fields/SightingSection';
import { MediaStrip } from './mediaStrip/MediaStrip';
import { useEditorActions } from './useEditorActions';
import { useEditorForm } from './useEditorForm';
import type { DraftSession } from '../draft/draftSession';

export function EditorForm({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const { control } = useEditorForm(session);
  const actions = useEditorActions(session);
  const isNew = useStore(session.store, ({ draft }) => draft.base === null);
  const scrollRef = useRef<ScrollView>(null);
  const sightingRef = useRef<SightingSectionHandle>(null);
  const nameRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);
  const namesOffsetRef = useRef(0);

  /** When the keyboard shrinks the form, iOS leaves the focused field outside the visible part. */
  function scrollToFocusedField(): void {
    if (nameRef.current?.isFocused()) scrollRef.current?.scrollTo({ y: namesOffsetRef.current });
    if (notesRef.current?.isFocused()) scrollRef.current?.scrollToEnd();
  }

  function submitForm(existingObservationId?: string): void {
    if (isNew) sightingRef.current?.checkSighting(() => actions.saveDraft(existingObservationId));
    else actions.saveDraft();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
        onClose={router.back}
      />
      <ScrollBody ref={scrollRef} onLayout={scrollToFocusedField}>
        <MediaStrip session={session} />
        <Controller
          control={control}
          name="taxonId"
          render={({ field }) => <TaxonField value={field.value} onChange={field.onChange} />}
        />
        {isNew && <ExistingObservationOffer control={control} onSelect={submitForm} />}
        <SightingSection
          ref={sightingRef}
          session={session}
          scrollRef={scrollRef}
          onKeepAsDraft={actions.keepDraft}
        />
        <View onLayout={({ nativeEvent }) => (namesOffsetRef.current = nativeEvent.layout.y)}>
          <CommonNamesField inputRef={nameRef} control={control} />
        </View>
        <NotesField inputRef={notesRef} control={control} />
      </ScrollBody>
      <BottomBar>
        <AutosaveBanner session={session} />
        <Button
          label={t(isNew ? 'editor.saveObservation' : 'editor.saveChanges')}
          loading={actions.isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ExitGuard session={session} actions={actions} />
    </Screen>
  );
}
