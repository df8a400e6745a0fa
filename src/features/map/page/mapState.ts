import { shallow } from 'zustand/vanilla/shallow';

import type { Position } from '@/types/position';
import type { BaseMap } from '@/types/settings';

import type { MapCommand, MapConfig, MapMarker } from './protocol';

export interface MapPins {
  pinsJson: string;
  /** The view fits the pins whenever this key changes. */
  fitKey: string;
}

/** Everything that the page displays. */
export interface MapState {
  config: MapConfig;
  baseMap: BaseMap;
  initialCenter: Position | null;
  pins: MapPins | null;
  position: MapMarker | null;
  selection: MapMarker | null;
  user: MapMarker | null;
}

/** The commands that turn `sentState` into `state`. `sentState` is null for a new page. */
export function listStateCommands(state: MapState, sentState: MapState | null): MapCommand[] {
  function hasChanged(field: keyof MapState): boolean {
    return !shallow(state[field], sentState?.[field] ?? null);
  }

  const { config, baseMap, initialCenter, pins } = state;
  const commands: MapCommand[] = [];
  if (hasChanged('config')) commands.push({ type: 'configure', config });
  if (hasChanged('initialCenter') && initialCenter) {
    commands.push({ type: 'setInitialCenter', position: initialCenter });
  }
  if (hasChanged('pins') && pins) commands.push({ type: 'setPins', ...pins });
  for (const kind of ['position', 'selection', 'user'] as const) {
    if (hasChanged(kind)) commands.push({ type: 'setMarker', kind, marker: state[kind] });
  }
  // Last, so that a new page requests tiles only for its final view.
  if (hasChanged('baseMap')) commands.push({ type: 'setBaseMap', baseMap });
  return commands;
}
