import { useEffect, useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import type { Draft } from '../draft/draft';
import type { DraftSession } from '../draft/draftSession';

/** Media and the sighting live in the session, because the camera and the GPS change them too. */
type EditorValues = Pick<Draft, 'taxonId' | 'commonNames' | 'pendingName' | 'notesMd'>;

export interface EditorFieldProps {
  control: Control<EditorValues>;
}

/** Copies each change into the draft, without rendering the calling component. */
export function useEditorForm(session: DraftSession): UseFormReturn<EditorValues> {
  const [defaultValues] = useState(() => {
    const { taxonId, commonNames, pendingName, notesMd } = session.store.getState().draft;
    return { taxonId, commonNames, pendingName, notesMd };
  });
  const form = useForm<EditorValues>({ defaultValues });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => session.updateDraft(values),
      }),
    [session, subscribe],
  );

  return form;
}
