import fc from 'fast-check';

import { FIGURES } from '@/domain/documents/documentFilter';
import { isActive } from '@/domain/documents/status';
import { sumCents } from '@/domain/money/money';
import { getMonthPeriod } from '@/domain/period';
import { getToday } from '@/operations/clock';
import type { Services } from '@/operations/services';
import { getSummary } from '@/operations/summary';
import { TODAY } from '@/test/support/constants';
import { getDetail, listAllDocuments } from '@/test/support/documentReaders';
import { operationSequences, runOperation } from '@/test/support/randomOperations';
import { createTestPhone } from '@/test/support/testPhone';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 30 };

/** Runs random operation sequences on SQLite, and calls a fresh check after every step. */
function assertAfterEachOperation(createCheck: (services: Services) => () => void) {
  const property = fc.asyncProperty(operationSequences, async (steps) => {
    const phone = await createTestPhone();
    const checkInvariant = createCheck(phone.services);
    for (const step of steps) {
      runOperation(phone, step);
      checkInvariant();
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** Computed without the app's balance functions, and without their floor at 0. */
function listInvoiceBalances(services: Services) {
  const documents = listAllDocuments(services).filter(isActive);
  return documents
    .filter(({ type }) => type === 'invoice')
    .map(({ id, status, totalCents, documentGroupId }) => {
      const receipts = documents.filter(
        (other) => other.type === 'receipt' && other.documentGroupId === documentGroupId,
      );
      return {
        id,
        status,
        balanceCents: totalCents - sumCents(receipts.map((receipt) => receipt.totalCents)),
      };
    });
}

describe('after any sequence of operations', () => {
  it('no number has been used twice, even across deletes', () =>
    assertAfterEachOperation((services) => {
      const idsByNumber = new Map<string, string>();
      return () => {
        for (const { id, type, number } of listAllDocuments(services)) {
          expect(idsByNumber.get(type + number) ?? id).toBe(id);
          idsByNumber.set(type + number, id);
        }
      };
    }));

  it('no balance is negative', () =>
    assertAfterEachOperation((services) => () => {
      expect(listInvoiceBalances(services).filter(({ balanceCents }) => balanceCents < 0)).toEqual([]);
    }));

  it('an active invoice is paid exactly when its balance is 0', () =>
    assertAfterEachOperation((services) => () => {
      expect(
        listInvoiceBalances(services).filter(
          ({ status, balanceCents }) => (status === 'paid') !== (balanceCents === 0),
        ),
      ).toEqual([]);
    }));

  it('the list and the detail screen show the same balance', () =>
    assertAfterEachOperation((services) => () => {
      for (const { id, balanceCents } of listInvoiceBalances(services)) {
        const { payment, group } = getDetail(services, id);
        expect([payment.balanceCents, group.find((entry) => entry.id === id)?.balanceCents]).toEqual([
          balanceCents,
          balanceCents,
        ]);
      }
    }));

  it('each Summary figure equals the sum of the list that it opens', () =>
    assertAfterEachOperation((services) => () => {
      const today = getToday(services);
      const period = getMonthPeriod(today);
      for (const { currency, figures } of getSummary(services, period)) {
        for (const figure of FIGURES) {
          const entries = services.repository.listDocuments({ figure, currency, period }, today, {
            limit: 1_000,
          });
          const amountCents = sumCents(
            entries.map((entry) => (figure === 'open' ? entry.balanceCents : entry.totalCents)),
          );
          expect(figures[figure]).toEqual({ amountCents, documentCount: entries.length });
        }
      }
    }));

  it('Summary counts exactly the active documents', () =>
    assertAfterEachOperation((services) => () => {
      const figures = ['quoted', 'invoiced', 'received'] as const;
      const entries = figures.flatMap((figure) =>
        services.repository.listDocuments({ figure }, TODAY, { limit: 1_000 }),
      );
      expect(entries.map(({ id }) => id).sort()).toEqual(
        listAllDocuments(services)
          .filter(isActive)
          .map(({ id }) => id)
          .sort(),
      );
    }));
});
