import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { createFakeFileSystem, type FakeFileSystem } from '@test/fakes/fileSystem';
import { buildDraft, createDraftFixture } from '@test/support/draftFixture';
import { renderApp } from '@test/support/renderApp';

const ORIGINAL_CONTENT = 'shot 1';
const THUMBNAIL_CONTENT = '400x300';

/** iOS gives the app's container a new path after an update or a restore of the device. */
function moveDocumentDirectory(oldFileSystem: FakeFileSystem) {
  const fileSystem = createFakeFileSystem('file:///new-container/');
  for (const [uri, file] of oldFileSystem.files) {
    fileSystem.files.set(
      uri.replace(oldFileSystem.documentDirectory, fileSystem.documentDirectory),
      file,
    );
  }
  return fileSystem;
}

/** Rejects when an image refers to a file that does not exist. */
function readDisplayedFiles(fileSystem: FakeFileSystem) {
  return Promise.all(
    screen.UNSAFE_getAllByType(Image).map(async ({ props: { source } }) => {
      const bytes = await fileSystem.readBytes(source.uri ?? source);
      return Buffer.from(bytes).toString();
    }),
  );
}

async function createDraftWithPhoto() {
  const fixture = await createDraftFixture();
  const session = fixture.registry.startSession(buildDraft({ commonNames: ['Hare'] }));
  await fixture.addPhoto(session);
  return { ...fixture, session };
}

test.each([
  { screenName: 'gallery', url: '/', label: /^Hare/, content: THUMBNAIL_CONTENT },
  {
    screenName: 'detail',
    url: '/observation/:id',
    label: 'Photo 1 of 1',
    content: ORIGINAL_CONTENT,
  },
  {
    screenName: 'editor',
    url: '/editor?observationId=:id',
    label: /^Photo 1/,
    content: THUMBNAIL_CONTENT,
  },
])(
  'the $screenName loads a photo after the document directory has moved',
  async ({ url, label, content }) => {
    const { database, fileSystem, session } = await createDraftWithPhoto();
    const observationId = (await session.saveDraft())!;
    const services = createFakeServices(moveDocumentDirectory(fileSystem));

    await renderApp({ url: url.replace(':id', observationId), database, services });
    await screen.findByLabelText(label);

    expect(await readDisplayedFiles(services.fileSystem)).toContain(content);
  },
);

test('a draft loads its photo after the document directory has moved', async () => {
  const { database, fileSystem, session } = await createDraftWithPhoto();
  await session.keepDraft();
  const services = createFakeServices(moveDocumentDirectory(fileSystem));

  await renderApp({ url: `/editor?draftId=${session.id}`, database, services });
  await screen.findByLabelText(/^Photo 1/);

  expect(await readDisplayedFiles(services.fileSystem)).toContain(THUMBNAIL_CONTENT);
});
