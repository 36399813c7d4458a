import { router, type Href } from 'expo-router';
import { Keyboard } from 'react-native';

import type { DocumentFilter, Figure } from '@/domain/documents/documentFilter';
import type { SignatureTarget } from '@/domain/signatureTarget';
import type { EditorTarget } from '@/operations/documents/editorSession';

/** A screen that a link opened has nothing below it, so it leads to Documents. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function getDocumentHref(documentId: string): Href {
  return `/document/${documentId}`;
}

export function openDocument(documentId: string): void {
  router.navigate(getDocumentHref(documentId));
}

/** Keeps the detail screen mounted, so its double-tap guards still hold when the new document appears. */
export function showDocumentInPlace(documentId: string): void {
  router.setParams({ id: documentId });
}

/** `isFromDetail` says that the document's detail screen lies below the editor. */
export function openEditor(target: EditorTarget, isFromDetail = false): void {
  router.navigate({ pathname: '/editor', params: { ...target, ...(isFromDetail && { origin: 'detail' }) } });
}

export function openSignaturePad(target: SignatureTarget, documentId?: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/signature', params: { target, documentId } });
}

export interface FigureFilter extends Pick<DocumentFilter, 'clientId' | 'period' | 'currency'> {
  figure: Figure;
}

export function openFigure({ period, ...params }: FigureFilter): void {
  router.navigate({ pathname: '/figure', params: { ...params, ...period } });
}
