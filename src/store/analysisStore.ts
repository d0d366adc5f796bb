import { createStore, type StoreApi } from 'zustand/vanilla';

import { cleanText } from '@/lib/text';
import { createId } from '@/storage/createId';
import { analysisSchema, validateValue } from '@/storage/schemas';
import type { Analysis } from '@/types/records';

import type { RecordStoreContext } from './recordStoreContext';

export interface AnalysisState {
  /** The latest skin tendency result. */
  analysis: Analysis | null;
  saveAnalysis: (input: Pick<Analysis, 'text' | 'reviewCount'>) => Promise<void>;
}

export function createAnalysisStore({
  repository,
  enqueueTask,
  clock,
}: RecordStoreContext): StoreApi<AnalysisState> {
  return createStore<AnalysisState>()((set) => ({
    analysis: null,

    saveAnalysis: ({ text, reviewCount }) =>
      enqueueTask(async () => {
        const analysis = validateValue(analysisSchema, {
          id: createId(),
          createdAt: clock.now().toISOString(),
          reviewCount,
          text: cleanText(text),
        });
        await repository.saveSection('analysis', analysis);
        set({ analysis });
      }),
  }));
}
