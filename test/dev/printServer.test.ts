import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { CHROMIUM_MISSING_MESSAGE } from '@/dev/server/chromium';
import { startPrintServer } from '@/dev/server/printServer';

describe('the print server of the preview', () => {
  let server: Server;
  let address: AddressInfo;

  beforeEach(async () => {
    server = await startPrintServer(0);
    address = server.address() as AddressInfo;
  });
  afterEach(() => {
    server.close();
    jest.restoreAllMocks();
  });

  const postHtml = (origin: string) =>
    fetch(`http://127.0.0.1:${address.port}/print`, { method: 'POST', headers: { origin }, body: '<p></p>' });

  it('listens on loopback only', () => {
    expect(address.address).toBe('127.0.0.1');
  });

  it('refuses a page from another origin', async () => {
    expect((await postHtml('https://example.com')).status).toBe(403);
  });

  it('says that Chromium is missing', async () => {
    jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: 'missing-executable' });
    expect(await (await postHtml('http://localhost:8082')).text()).toContain(CHROMIUM_MISSING_MESSAGE);
  });
});
