import { create } from 'zustand';

/** "Save and share" names a document here, and its detail screen shares it once the editor has closed. */
export const useShareRequestStore = create<{ documentId: string | null }>(() => ({ documentId: null }));
