// Starts the browser preview in the background and the phone's Metro server on this terminal.
// Expo CLI prints its QR code only when it owns the terminal.
import { spawn, type StdioOptions } from 'node:child_process';

const PREVIEW_PORT = '8080';
const PHONE_PORT = '8081';
const DEFAULT_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The preview's server cannot serve a lazy bundle from outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};

function startExpo(expoArguments: string[], stdio: StdioOptions): void {
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    {
      stdio,
      env: { ...DEFAULT_ENVIRONMENT, ...process.env },
    },
  );
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => server.kill());
}

process.on('SIGTERM', () => process.exit());
startExpo(['dev', '--web', '--port', PREVIEW_PORT], ['ignore', 'ignore', 'inherit']);
startExpo(['--go', '--port', PHONE_PORT], 'inherit');
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
