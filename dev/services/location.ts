import type { LocationPermission, LocationService } from '@/services/location';

import type { PreviewOptions } from '../previewOptions';
import { createPreviewPermission } from './permission';

/** On the Gurten, near several sightings of the sample notebook. */
const POSITION = { lat: 46.91613, lon: 7.44702 };
const FIX_INTERVAL_MS = 500;

/** The accuracies of successive fixes, in metres. The last one repeats. */
const ACCURACY_SEQUENCES: Record<PreviewOptions['fix'], number[]> = {
  good: [24, 6],
  poor: [420, 180],
  approximate: [2000],
  none: [],
  off: [],
};

export function createPreviewLocation(options: PreviewOptions): LocationService {
  const permission = createPreviewPermission(options, 'location');
  const accuracies = ACCURACY_SEQUENCES[options.fix];

  async function getPermission(): Promise<LocationPermission> {
    return { status: await permission.getStatus(), isApproximate: options.fix === 'approximate' };
  }

  return {
    getPermission,
    requestPermission: getPermission,
    isEnabled: async () => options.fix !== 'off',
    watchPosition: async (onFix) => {
      let fixIndex = 0;
      const interval = setInterval(() => {
        const accuracyM = accuracies[fixIndex] ?? accuracies.at(-1);
        fixIndex += 1;
        if (accuracyM) onFix({ ...POSITION, accuracyM, timestamp: Date.now() });
      }, FIX_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
