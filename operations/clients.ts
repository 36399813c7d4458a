import { dequal } from 'dequal/lite';

import type { CurrencySum } from '@/domain/documents/documentFilter';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';
import { clientFormSchema, type ClientFormValues } from '@/domain/forms/partyForm';
import { getInternationalDigits } from '@/domain/parties/contactUrls';
import { fillEmptyDetails, type Client, type Party } from '@/domain/parties/party';

import { getTimestamp, getToday } from './clock';
import { commitChange } from './commitChange';
import type { Services } from './services';
import { sumDocumentsOrZero } from './summary';

const SUGGESTION_COUNT = 6;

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

/** The stored clients that have the same name, and no different phone number. */
function listMatchingClients({ repository }: Services, party: Party): Client[] {
  const getDigits = ({ phone, address }: Party): string =>
    getInternationalDigits(phone, address.country) || phone.replace(/\D/g, '');
  return repository
    .listClientsNamed(party.name)
    .filter((client) => party.phone === '' || client.phone === '' || getDigits(client) === getDigits(party));
}

/** The client that a typed name or a picked contact stands for; undefined unless exactly one matches. */
export function findMatchingClient(services: Services, party: Party): Client | undefined {
  const matches = listMatchingClients(services, party);
  return matches.length === 1 ? matches[0] : undefined;
}

export function findEditorClient(services: Services, client: Party & { id: string }): Client | undefined {
  return services.repository.findClient(client.id) ?? findMatchingClient(services, client);
}

/** The recent clients, or those that match what the user has typed. */
export function listClientSuggestions({ repository }: Services, searchText: string): Client[] {
  if (searchText.trim() === '') return repository.listRecentClients(SUGGESTION_COUNT);
  return repository.listClients({ archived: false, searchText }, { limit: SUGGESTION_COUNT });
}

/** Returns the id of the editor's client, and creates that client when it is new. Call it inside a transaction. */
export function resolveClientId(services: Services, client: Party & { id: string }): string {
  if (services.repository.findClient(client.id)) return client.id;
  const [match, ...otherMatches] = listMatchingClients(services, client);
  if (otherMatches.length > 0) {
    throw new AppError(
      'clientAmbiguous',
      `${otherMatches.length + 1} clients have the name of client ${client.id}`,
    );
  }
  if (!match) {
    insertClient(services, client.id, { ...client, notes: '' });
    return client.id;
  }
  const completedClient = { ...match, ...fillEmptyDetails(match, client) };
  if (!dequal(completedClient, match)) services.repository.updateClient(completedClient);
  return match.id;
}

function insertClient(services: Services, clientId: string, values: ClientFormValues): void {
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
    if (storedClient) {
      repository.updateClient({ ...storedClient, ...values, updatedAt: getTimestamp(services) });
    } else insertClient(services, clientId, values);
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
    if (documentCount > 0) {
      throw new AppError('clientHasDocuments', `client ${clientId} has ${documentCount} documents`);
    }
    repository.deleteClient(clientId);
  });
}
