import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';

function PreviewApp(): ReactNode {
  return <App createServices={createPreviewServices} />;
}

registerRootComponent(PreviewApp);
