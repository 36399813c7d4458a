import { useCallback } from 'react';

import type { BackupStatus } from '@/domain/backup/backupStatus';
import type { DocumentType } from '@/domain/documents/document';
import type { BusinessProfile } from '@/domain/parties/party';
import type { Settings } from '@/domain/settings';
import { findDocumentDetail, type DocumentDetail } from '@/operations/documents/readDocument';
import { getNextNumber } from '@/operations/numbering';
import type { Services } from '@/operations/services';

import { useQuery } from './useQuery';

const readSettings = ({ repository }: Services): Settings => repository.getSettings();
const readProfile = ({ repository }: Services): BusinessProfile => repository.getProfile();
const readBackupStatus = ({ repository }: Services): BackupStatus => repository.getBackupStatus();

export function useSettings(): Settings {
  return useQuery(readSettings);
}

export function useProfile(): BusinessProfile {
  return useQuery(readProfile);
}

export function useBackupStatus(): BackupStatus {
  return useQuery(readBackupStatus);
}

export function useDocumentDetail(documentId: string): DocumentDetail | undefined {
  return useQuery(
    useCallback((services: Services) => findDocumentDetail(services, documentId), [documentId]),
  );
}

export function useNextNumber(type: DocumentType): string {
  return useQuery(useCallback((services: Services) => getNextNumber(services, type), [type]));
}
