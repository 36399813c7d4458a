import { networkInterfaces } from 'node:os';

import { CHROMIUM_MISSING_MESSAGE, findChromium } from './chromium';
import { spawnExpo } from './expoCli';
import { LOOPBACK_HOST, startPrintServer } from './printServer';

const PHONE_PORT = Number(process.env.PORT ?? 8081);
const PREVIEW_PORT = PHONE_PORT + 1;
const PRINT_PORT = PHONE_PORT + 2;

const HEADLESS = { EXPO_UNSTABLE_HEADLESS: '1' };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

async function startServers(): Promise<void> {
  await startPrintServer(PRINT_PORT);
  const servers = [
    // Only the phone's server gets the terminal, where it shows its QR code and takes key commands.
    spawnExpo(['start', '--port', String(PHONE_PORT)], 'inherit', {
      APP_VARIANT: 'development',
      ...(!process.stdout.isTTY && HEADLESS),
    }),
    spawnExpo(
      ['start', 'dev', '--localhost', '--port', String(PREVIEW_PORT)],
      ['ignore', 'ignore', 'inherit'],
      {
        ...HEADLESS,
        EXPO_PUBLIC_PRINT_URL: `http://${LOOPBACK_HOST}:${PRINT_PORT}/print`,
      },
    ),
  ];

  process.on('exit', () => servers.forEach((server) => server.kill()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  for (const server of servers) server.on('exit', (exitCode) => process.exit(exitCode ?? 1));

  console.log(`\nPhone (Expo Go):  exp://${getLanAddress()}:${PHONE_PORT}`);
  console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`);
  console.log(`With sample data: http://localhost:${PREVIEW_PORT}/?fixture=sample\n`);
  if (!findChromium()) console.warn(`The browser preview cannot create PDFs. ${CHROMIUM_MISSING_MESSAGE}\n`);
}

void startServers();
