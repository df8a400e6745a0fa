import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import type { Database } from '@/db/database';
import { TaxonField } from '@/features/taxonomy/picker/TaxonField';
import { renderInApp } from '@test/support/renderApp';
import { openTaxonPicker } from '@test/support/taxonSteps';

interface FieldOptions {
  database?: Database;
  initialValue?: string;
}

function StatefulTaxonField({ initialValue }: FieldOptions) {
  const [value, setValue] = useState(initialValue ?? null);
  return <TaxonField value={value} onChange={setValue} />;
}

export function renderTaxonField({ database, initialValue }: FieldOptions = {}) {
  return renderInApp(<StatefulTaxonField initialValue={initialValue} />, { database });
}

export async function renderOpenPicker(options?: FieldOptions) {
  const app = await renderTaxonField(options);
  await openTaxonPicker(app.user);
  return app;
}

export function expectFieldText(text: string) {
  return waitFor(() =>
    expect(screen.getByLabelText('Species or group')).toHaveAccessibilityValue({ text }),
  );
}
