import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '@/lib/dates';
import { applyStatusChange } from '@/lib/periods';
import { canAddProduct, FREE_PRODUCT_LIMIT } from '@/lib/premium';
import { createId } from '@/storage/createId';
import { DataError } from '@/storage/dataError';
import { clearReminderIfUsedUp } from '@/storage/derivedFields';
import { deletePhotos } from '@/storage/photoCleanup';
import type { Period, Product, ProductRecord, Status, Timestamp } from '@/types/records';

import { commitWithPhotoChange } from './photoChange';
import {
  addReview,
  buildHistory,
  buildProduct,
  type ProductInput,
  removeReview,
  replaceHistory,
  type ReviewInput,
  updateReview,
} from './recordEdits';
import { type IndexedRecords, indexRecords, selectRecord, upsertRecord } from './recordIndex';
import type { RecordStoreContext } from './recordStoreContext';

export type { PhotoChange } from './photoChange';
export { type ProductInput, type ReviewInput, selectRecord };

export interface ProductState extends IndexedRecords {
  /** The number of stored products that could not be read. They stay in storage. */
  unreadableCount: number;
  createProduct: (input: ProductInput, periods: Period[]) => Promise<ProductRecord>;
  updateProduct: (productId: string, input: ProductInput) => Promise<ProductRecord>;
  changeStatus: (productId: string, status: Status) => Promise<void>;
  replacePeriods: (productId: string, periods: Period[]) => Promise<void>;
  clearReminder: (productId: string) => Promise<void>;
  /** Marks an AI-filled ingredient list as checked against the pack. */
  confirmIngredients: (productId: string) => Promise<void>;
  /** Adds a review, or updates the one with `reviewId`. */
  saveReview: (productId: string, input: ReviewInput, reviewId?: string) => Promise<void>;
  deleteReview: (productId: string, reviewId: string) => Promise<void>;
  deleteProduct: (productId: string) => Promise<void>;
}

export function createProductStore(context: RecordStoreContext): StoreApi<ProductState> {
  const { repository, enqueueTask, clock, photos, isPremium } = context;

  function getTimestamp(): Timestamp {
    return clock.now().toISOString();
  }

  function patchProduct(record: ProductRecord, changes: Partial<Product>): ProductRecord {
    return { ...record, product: { ...record.product, ...changes, updatedAt: getTimestamp() } };
  }

  return createStore<ProductState>()((set, get) => {
    function getRecord(productId: string): ProductRecord {
      const record = selectRecord(get(), productId);
      if (!record) throw new Error(`productId ${productId} does not exist`);
      return record;
    }

    function assertCanAddProduct(): void {
      const productCount = get().records.length;
      if (canAddProduct(productCount, isPremium())) return;
      const message = `productCount ${productCount} has reached FREE_PRODUCT_LIMIT ${FREE_PRODUCT_LIMIT}`;
      throw new DataError('productLimit', message);
    }

    async function commitRecord(editedRecord: ProductRecord): Promise<ProductRecord> {
      const record = clearReminderIfUsedUp(editedRecord);
      await repository.saveRecord(record);
      set(upsertRecord(get(), record));
      return record;
    }

    /** Writes nothing if `edit` returns its argument. */
    function editRecord(
      productId: string,
      edit: (record: ProductRecord) => ProductRecord,
    ): Promise<void> {
      return enqueueTask(async () => {
        const record = getRecord(productId);
        const editedRecord = edit(record);
        if (editedRecord !== record) await commitRecord(editedRecord);
      });
    }

    return {
      ...indexRecords([]),
      unreadableCount: 0,

      createProduct: (input, periods) =>
        enqueueTask(() => {
          assertCanAddProduct();
          const id = createId();
          const createdAt = getTimestamp();
          return commitWithPhotoChange(context, null, input.photo, (photoUri) => {
            const product = buildProduct(input, { id, photoUri, createdAt, updatedAt: createdAt });
            return commitRecord({ product, periods: buildHistory(id, periods, []), reviews: [] });
          });
        }),

      updateProduct: (productId, input) =>
        enqueueTask(() => {
          const record = getRecord(productId);
          return commitWithPhotoChange(
            context,
            record.product.photoUri,
            input.photo,
            (photoUri) => {
              const metadata = { ...record.product, photoUri, updatedAt: getTimestamp() };
              return commitRecord({ ...record, product: buildProduct(input, metadata) });
            },
          );
        }),

      changeStatus: (productId, status) =>
        editRecord(productId, (record) => {
          const today = toCalendarDate(clock.now());
          return replaceHistory(record, applyStatusChange(record.periods, status, today));
        }),

      replacePeriods: (productId, periods) =>
        editRecord(productId, (record) => replaceHistory(record, periods)),

      clearReminder: (productId) =>
        editRecord(productId, (record) =>
          record.product.reminderDate ? patchProduct(record, { reminderDate: null }) : record,
        ),

      confirmIngredients: (productId) =>
        editRecord(productId, (record) =>
          record.product.aiFilled ? patchProduct(record, { aiFilled: false }) : record,
        ),

      saveReview: (productId, input, reviewId) =>
        editRecord(productId, (record) =>
          reviewId === undefined
            ? addReview(record, input, getTimestamp())
            : updateReview(record, input, reviewId),
        ),

      deleteReview: (productId, reviewId) =>
        editRecord(productId, (record) => removeReview(record, reviewId)),

      deleteProduct: (productId) =>
        enqueueTask(async () => {
          const deletedRecord = selectRecord(get(), productId);
          if (!deletedRecord) return;
          await repository.deleteRecord(productId);
          set(indexRecords(get().records.filter((record) => record !== deletedRecord)));
          await deletePhotos(photos, [deletedRecord.product.photoUri]);
        }),
    };
  });
}
