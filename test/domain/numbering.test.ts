import { findUnusedSeq } from '@/domain/documents/numbering';

describe('findUnusedSeq', () => {
  const usedSeries = [{ type: 'quote', prefix: '2027', highestSeq: 7 } as const];

  it('skips the numbers that the series has reached', () => {
    expect(findUnusedSeq({ type: 'quote', prefix: '2027', nextSeq: 3 }, usedSeries)).toBe(8);
  });

  it('lets a new prefix start at 1', () => {
    expect(findUnusedSeq({ type: 'quote', prefix: '2028', nextSeq: 1 }, usedSeries)).toBe(1);
  });

  it('numbers each type independently', () => {
    expect(findUnusedSeq({ type: 'invoice', prefix: '2027', nextSeq: 1 }, usedSeries)).toBe(1);
  });

  it('skips a number that another prefix has produced', () => {
    expect(findUnusedSeq({ type: 'quote', prefix: '', nextSeq: 20_270_001 }, usedSeries)).toBe(20_270_008);
  });
});
