import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';

/** On a phone a covered screen keeps its layout. Without one, a list loses its scroll position. */
const COVERED_SCREEN_STYLE = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

function PreviewApp(): ReactNode {
  return (
    <>
      <style>{COVERED_SCREEN_STYLE}</style>
      <App createServices={createPreviewServices} />
    </>
  );
}

// A field draws its own focus border, as on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
registerRootComponent(PreviewApp);
