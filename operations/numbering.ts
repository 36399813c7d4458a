import type { DocumentType } from '@/domain/documents/document';
import {
  findUnusedSeq,
  formatDocumentNumber,
  numberingSettingSchema,
  type NumberingSetting,
} from '@/domain/documents/numbering';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';

import { commitChange } from './commitChange';
import type { Repository } from './repository';
import type { Services } from './services';

/** Call it inside the transaction that inserts the document, so that a failed save consumes no number. */
export function allocateNumber(repository: Repository, type: DocumentType): { number: string; seq: number } {
  const setting = repository.getNumberingSetting(type);
  const seq = findUnusedSeq(setting, repository.listUsedSeries());
  repository.saveNumberingSetting({ ...setting, nextSeq: seq + 1 });
  repository.saveUsedSeries({ type, prefix: setting.prefix, highestSeq: seq });
  return { number: formatDocumentNumber(setting.prefix, seq), seq };
}

export function getNextNumber({ repository }: Services, type: DocumentType): string {
  const setting = repository.getNumberingSetting(type);
  return formatDocumentNumber(setting.prefix, findUnusedSeq(setting, repository.listUsedSeries()));
}

export function updateNumbering(services: Services, inputs: NumberingSetting[]): void {
  const { repository } = services;
  commitChange(services, () => {
    for (const input of inputs) {
      const setting = parseInput(numberingSettingSchema, input);
      const unusedSeq = findUnusedSeq(setting, repository.listUsedSeries());
      if (unusedSeq !== setting.nextSeq) {
        throw new AppError(
          'numberAlreadyUsed',
          `nextSeq for prefix "${setting.prefix}" must be at least ${unusedSeq}, received ${setting.nextSeq}`,
        );
      }
      repository.saveNumberingSetting(setting);
    }
  });
}
