import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';

const PHONE_STYLES = `
  /* A covered screen keeps its layout, so that its list keeps its scroll position. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  /* A field draws its own focus border. */
  input, textarea { outline: none; }
  /* A multiline field grows with its text. */
  textarea { field-sizing: content; }
`;

function PreviewApp(): ReactNode {
  return (
    <>
      <style>{PHONE_STYLES}</style>
      <App createServices={createPreviewServices} />
    </>
  );
}

registerRootComponent(PreviewApp);
