import { act, fireEvent, screen } from '@testing-library/react-native';

import { countDraftRows } from '@/db/drafts/draftRows';
import { MediaStrip } from '@/features/observation/editor/mediaStrip/MediaStrip';
import { SightingFields } from '@/features/sighting/SightingFields';
import { openEditorWithPhotos, saveObservation, startCapture } from '@test/support/captureSteps';
import { pressButton } from '@test/support/commonSteps';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { injectFullDisk } from '@test/support/databaseFailures';
import { insertObservation } from '@test/support/factories';
import { readObservations } from '@test/support/notebookReads';
import { advanceTime, renderApp } from '@test/support/renderApp';

async function renderEditor({ notes = '' } = {}) {
  const app = await renderApp();
  await startCapture(app.user, 'Position only');
  if (notes) await app.user.paste(await screen.findByLabelText('Field notes'), notes);
  return app;
}

describe('Save', () => {
  test('includes a name that was typed but not confirmed', async () => {
    const { user, database } = await renderEditor();
    await pressButton(user, 'Add common name');
    await user.type(screen.getByLabelText('Common name'), 'Fox', { submitEditing: true });
    await pressButton(user, 'Add common name');
    await user.type(screen.getByLabelText('Common name'), 'Vixen', { skipBlur: true });

    await saveObservation(user);

    expect(await readObservations(database)).toMatchObject([{ commonNames: ['Fox', 'Vixen'] }]);
  });

  test('saves once for a double tap', async () => {
    const { database } = await renderEditor();
    const saveButton = await screen.findByRole('button', { name: 'Save observation' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(1000);

    expect(await readObservations(database)).toHaveLength(1);
  });

  test('is refused without a position', async () => {
    const { user, services } = await renderApp();
    services.location.fix = null;
    await startCapture(user, 'Position only');

    await pressButton(user, 'Save observation');

    expect(screen.getByText(/^A sighting needs a position/)).toBeOnTheScreen();
  });

  test('reports a full disk and keeps the form', async () => {
    const { user, database } = await renderEditor({ notes: 'Two cubs' });
    await injectFullDisk(database, 'INSERT ON observations');

    await pressButton(user, 'Save observation');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Field notes')).toHaveDisplayValue('Two cubs');
  });

  test('updates an existing observation without adding a sighting', async () => {
    const database = await createTestDatabase();
    const id = await insertObservation(database, { commonNames: ['Vixen', 'Fox'] });
    const { user } = await renderApp({ database, url: `/editor?observationId=${id}` });

    await pressButton(user, 'Remove Fox');
    await saveObservation(user);

    expect(await readObservations(database)).toMatchObject([
      { id, commonNames: ['Vixen'], sightingCount: 1 },
    ]);
  });
});

describe('closing', () => {
  test('an untouched editor leaves no draft', async () => {
    const { user, view, database } = await renderEditor();

    await pressButton(user, 'Close');
    await advanceTime(1000);

    expect(view.getPathname()).toBe('/');
    expect(await countDraftRows(database)).toBe(0);
  });

  test.each([
    ['Keep as draft', '/', 1],
    ['Discard', '/', 0],
    ['Keep editing', '/editor', 1],
  ])(
    'after an edit with "%s" leads to %s with %i drafts',
    async (buttonName, pathname, draftCount) => {
      const { user, view, database } = await renderEditor({ notes: 'Two cubs' });

      await pressButton(user, 'Close');
      await pressButton(user, buttonName);
      await advanceTime(1000);

      expect(view.getPathname()).toBe(pathname);
      expect(await countDraftRows(database)).toBe(draftCount);
    },
  );
});

test('leaving the foreground stores the draft at once', async () => {
  const { services, database } = await renderEditor({ notes: 'Two cubs' });

  await act(async () => services.appState.setForeground(false));

  expect(await countDraftRows(database)).toBe(1);
});

test('a failed autosave is reported', async () => {
  const { database } = await renderEditor({ notes: 'Two cubs' });
  await injectFullDisk(database, 'INSERT ON drafts');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

test('Preview renders the notes', async () => {
  const { user } = await renderEditor({ notes: '[Atlas](https://example.org)' });

  await pressButton(user, 'Preview');

  expect(screen.getByRole('link', { name: 'Atlas' })).toBeOnTheScreen();
});

test('typing in the notes renders neither the map nor the media strip again', async () => {
  // A component that renders again gives its children new props objects.
  function listDescendantProps() {
    const sections = [screen.UNSAFE_getByType(MediaStrip), screen.UNSAFE_getByType(SightingFields)];
    return sections.flatMap((section) => section.findAll(() => true).map((node) => node.props));
  }
  const { user } = await renderApp();
  await openEditorWithPhotos(user);
  await advanceTime(1000);
  const previousProps = new Set(listDescendantProps());

  await user.type(screen.getByLabelText('Field notes'), 'Cubs');

  expect(listDescendantProps().filter((props) => !previousProps.has(props)).length).toBe(0);
});

test('a link to a missing draft shows an empty state', async () => {
  await renderApp({ url: '/editor?draftId=missing' });

  expect(await screen.findByText('Nothing to edit')).toBeOnTheScreen();
});
