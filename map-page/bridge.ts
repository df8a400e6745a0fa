import { type MapCommand, type MapEvent, parseMapCommand } from '@/features/map/page/protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (data: string) => void };
  }
}

export function postEvent(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(handleCommand: (command: MapCommand) => void): void {
  // iOS dispatches on `window`. Android dispatches on `document` without bubbling, which reaches
  // `window` only in the capture phase.
  window.addEventListener(
    'message',
    ({ data }) => {
      const command = parseMapCommand(data);
      if (command) handleCommand(command);
    },
    { capture: true },
  );
}
