import type { CurrencySum } from '@/domain/documentFilter';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';
import type { Client } from '@/domain/party';
import { clientFormSchema, type ClientFormValues } from '@/domain/partyForm';

import { getTimestamp, getToday } from './clock';
import { commitChange } from './commitChange';
import type { Services } from './services';
import { sumDocumentsOrZero } from './summary';

export interface ClientDetail {
  client: Client;
  documentCount: number;
  openSums: CurrencySum[];
  receivedSums: CurrencySum[];
}

export function findClientDetail(services: Services, clientId: string): ClientDetail | undefined {
  const { repository } = services;
  const client = repository.findClient(clientId);
  return (
    client && {
      client,
      documentCount: repository.countDocuments({ clientId }, getToday(services)),
      openSums: sumDocumentsOrZero(services, { clientId, figure: 'open' }),
      receivedSums: sumDocumentsOrZero(services, { clientId, figure: 'received' }),
    }
  );
}

export function getClient({ repository }: Services, clientId: string): Client {
  const client = repository.findClient(clientId);
  if (!client) throw new AppError('recordNotFound', `no client has id ${clientId}`);
  return client;
}

/** Call it inside a transaction. */
export function insertClient(services: Services, clientId: string, values: ClientFormValues): void {
  const createdAt = getTimestamp(services);
  services.repository.insertClients([
    { ...values, id: clientId, archived: false, createdAt, updatedAt: createdAt },
  ]);
}

/** The form chooses `clientId`, so a repeated save creates one client. */
export function saveClient(services: Services, clientId: string, input: ClientFormValues): void {
  const { repository } = services;
  const values = parseInput(clientFormSchema, input);
  commitChange(services, () => {
    const storedClient = repository.findClient(clientId);
    if (storedClient)
      repository.updateClient({ ...storedClient, ...values, updatedAt: getTimestamp(services) });
    else insertClient(services, clientId, values);
  });
}

export function setClientArchived(services: Services, clientId: string, archived: boolean): void {
  commitChange(services, () =>
    services.repository.updateClient({
      ...getClient(services, clientId),
      archived,
      updatedAt: getTimestamp(services),
    }),
  );
}

export function deleteClient(services: Services, clientId: string): void {
  const { repository } = services;
  commitChange(services, () => {
    const documentCount = repository.countDocuments({ clientId }, getToday(services));
    if (documentCount > 0)
      throw new AppError('clientHasDocuments', `client ${clientId} has ${documentCount} documents`);
    repository.deleteClient(clientId);
  });
}
