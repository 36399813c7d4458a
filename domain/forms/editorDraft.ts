import { dequal } from 'dequal/lite';

import { addCalendarDays, countDaysBetween } from '../calendarDate';
import type { ItemContent } from '../documents/document';
import { extractContent, extractItemContent, isJobDetailsEmpty } from '../documents/documentContent';
import {
  findCompletenessErrors,
  findInputErrors,
  type DocumentErrors,
  type DocumentInput,
} from '../documents/documentInput';
import { calculateDocumentTotals, type Totals } from '../documents/totals';
import type { Locale } from '../locale';
import type { DecimalResult } from '../money/decimal';

import { CLOSED_ITEM_FORM, isItemFormBlank, parseItemForm, type ItemForm } from './itemForm';
import {
  formatNumberInput,
  getMoneyRule,
  getNumberRule,
  parseOptionalNumberInput,
  type NumberRule,
} from './numberInput';

export interface EditorItem extends ItemContent {
  /** Identifies the row while it is edited and reordered. */
  key: string;
}

/** The editor's state, with numbers as the user typed them. It is also what editor recovery stores. */
export interface EditorDraft extends Omit<DocumentInput, 'items' | 'simpleReceipt' | 'discountValue'> {
  decimalSeparator: Locale['decimalSeparator'];
  items: EditorItem[];
  /** The item sheet's unconfirmed input. */
  itemForm: ItemForm;
  // The items stay in the draft while this is true, so switching the mode back loses nothing.
  isSimpleReceipt: boolean;
  simpleDescription: string;
  simpleAmountText: string;
  discountText: string;
}

type DiscountFormat = Pick<EditorDraft, 'discountType' | 'currency' | 'decimalSeparator'>;

export function getDiscountRule({ discountType, currency, decimalSeparator }: DiscountFormat): NumberRule {
  return discountType === 'percent'
    ? getNumberRule('percent', decimalSeparator)
    : getMoneyRule(currency, decimalSeparator);
}

export function createEditorDraft(
  input: DocumentInput,
  decimalSeparator: Locale['decimalSeparator'],
): EditorDraft {
  const { items, simpleReceipt, discountValue, ...fields } = input;
  const formatUnlessZero = (value: number, rule: NumberRule): string =>
    value === 0 ? '' : formatNumberInput(value, rule);
  return {
    ...fields,
    decimalSeparator,
    items: items.map((item, index) => ({ ...extractItemContent(item), key: String(index) })),
    itemForm: CLOSED_ITEM_FORM,
    isSimpleReceipt: simpleReceipt !== null,
    simpleDescription: simpleReceipt?.description ?? '',
    simpleAmountText: formatUnlessZero(
      simpleReceipt?.amountCents ?? 0,
      getMoneyRule(input.currency, decimalSeparator),
    ),
    discountText: formatUnlessZero(discountValue, getDiscountRule({ ...input, decimalSeparator })),
  };
}

/** A number that does not parse counts as 0 here; findDraftErrors reports it. */
export function buildDocumentInput(draft: EditorDraft): DocumentInput {
  const { id, type, currency, client, newSignaturePath, isSimpleReceipt, jobDetails } = draft;
  const discountValue = parseDiscount(draft).value ?? 0;
  const content = extractContent({
    ...draft,
    items: isSimpleReceipt ? [] : draft.items,
    simpleReceipt: isSimpleReceipt
      ? { description: draft.simpleDescription, amountCents: parseSimpleAmount(draft).value ?? 0 }
      : null,
    discountType: discountValue === 0 ? 'none' : draft.discountType,
    discountValue,
    jobDetails: jobDetails && !isJobDetailsEmpty(jobDetails) ? jobDetails : null,
  });
  return { ...content, id, type, currency, newSignaturePath, client: client?.name.trim() ? client : null };
}

/** The fields that the user can edit and the totals depend on. */
export const PRICED_FIELDS: (keyof EditorDraft)[] = [
  'items',
  'isSimpleReceipt',
  'simpleAmountText',
  'discountType',
  'discountText',
  'pricesIncludeTax',
];

export function calculateDraftTotals(draft: EditorDraft): Totals {
  return calculateDocumentTotals(buildDocumentInput(draft));
}

export function findDraftErrors(draft: EditorDraft, mustBeComplete: boolean): DocumentErrors {
  const input = buildDocumentInput(draft);
  const inputErrors = findInputErrors(input);
  const completenessErrors = mustBeComplete
    ? findCompletenessErrors(input.client !== null, calculateDocumentTotals(input).totalCents)
    : {};
  // A missing item or an excessive discount already explains a total of 0.
  if (inputErrors.items ?? inputErrors.discountValue) delete completenessErrors.total;

  const errors = { ...completenessErrors, ...inputErrors };
  const discountErrorCode = parseDiscount(draft).errorCode;
  if (discountErrorCode) errors.discountValue = discountErrorCode;
  const amountErrorCode = parseSimpleAmount(draft).errorCode;
  if (amountErrorCode) errors.total = amountErrorCode;
  return errors;
}

export function hasSamePrintedFields(first: EditorDraft, second: EditorDraft): boolean {
  const buildOtherFields = (draft: EditorDraft): DocumentInput =>
    buildDocumentInput({ ...draft, client: null, items: [], newSignaturePath: null });
  // A client's other details belong to the client, not to the document.
  const getClientKey = ({ client }: EditorDraft): string => (client?.name ? client.id + client.name : '');
  const hasSameClient = getClientKey(first) === getClientKey(second);
  // The items are compared apart, because an unchanged array is then recognized without a copy.
  return (
    hasSameClient &&
    dequal(first.items, second.items) &&
    dequal(buildOtherFields(first), buildOtherFields(second))
  );
}

/** Whether the item sheet holds input that is not in the document yet. */
export function hasUnfinishedItem(draft: EditorDraft): boolean {
  const { itemForm, items } = draft;
  const item = items.find(({ key }) => key === itemForm.key);
  return item
    ? !dequal(parseItemForm(itemForm, draft).item, extractItemContent(item))
    : !isItemFormBlank(itemForm);
}

/** Whether leaving the editor would lose something that the user entered. */
export function hasDraftChanged(draft: EditorDraft, initialDraft: EditorDraft): boolean {
  return (
    draft.newSignaturePath !== null ||
    hasUnfinishedItem(draft) ||
    draft.items.length !== initialDraft.items.length ||
    draft.simpleDescription !== initialDraft.simpleDescription ||
    draft.simpleAmountText !== initialDraft.simpleAmountText ||
    !hasSamePrintedFields(draft, initialDraft)
  );
}

/** Moves `validUntil`, `dueDate` and an equal `paidDate` with the issue date, so the term keeps its length. */
export function moveIssueDate(draft: EditorDraft, issueDate: string): Partial<EditorDraft> {
  const dayOffset = countDaysBetween(draft.issueDate, issueDate);
  return {
    issueDate,
    validUntil: draft.validUntil && addCalendarDays(draft.validUntil, dayOffset),
    dueDate: draft.dueDate && addCalendarDays(draft.dueDate, dayOffset),
    paidDate: draft.paidDate === draft.issueDate ? issueDate : draft.paidDate,
  };
}

export function listDraftImagePaths({ newSignaturePath, photos }: EditorDraft): string[] {
  return [newSignaturePath, ...photos.map((photo) => photo.path)].filter((path) => path !== null);
}

function parseDiscount(draft: EditorDraft): DecimalResult {
  if (draft.isSimpleReceipt || draft.discountType === 'none') return { value: 0 };
  return parseOptionalNumberInput(draft.discountText, getDiscountRule(draft));
}

function parseSimpleAmount(draft: EditorDraft): DecimalResult {
  if (!draft.isSimpleReceipt) return { value: 0 };
  return parseOptionalNumberInput(
    draft.simpleAmountText,
    getMoneyRule(draft.currency, draft.decimalSeparator),
  );
}
