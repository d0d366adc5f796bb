import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { boolean, mixed, object, string, type ObjectSchema } from 'yup';

import { MAX_BRAND_LENGTH, MAX_INGREDIENTS_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '@/lib/limits';
import { isEndedStatus } from '@/lib/periods';
import { buildTextSchema } from '@/lib/text/textSchema';
import type { StackParamList } from '@/navigation/routes';
import type { PhotoChange, ProductInput } from '@/store/productStore';
import {
  CATEGORIES,
  STATUSES,
  type CalendarDate,
  type ProductRecord,
  type Status,
} from '@/types/records';

/** `status` and the two start dates are editable only for a new product. */
export interface ProductFormValues extends ProductInput {
  status: Status;
  startDate: CalendarDate;
  useStartDate: CalendarDate | null;
}

export type ProductForm = UseFormReturn<ProductFormValues>;

export function buildProductSchema(t: TFunction): ObjectSchema<ProductFormValues> {
  return object({
    name: buildTextSchema(t, MAX_PRODUCT_NAME_LENGTH, t('product.nameRequired')),
    brand: buildTextSchema(t, MAX_BRAND_LENGTH),
    category: string().oneOf(CATEGORIES).required(),
    ingredientsRaw: buildTextSchema(t, MAX_INGREDIENTS_LENGTH),
    aiFilled: boolean().required(),
    photo: mixed<PhotoChange>().required(),
    reminderDate: string().defined().nullable(),
    status: string().oneOf(STATUSES).required(),
    startDate: string().required(),
    useStartDate: string()
      .defined()
      .nullable()
      .test('order', t('product.useStartTooLate'), (useStartDate, context) => {
        const { status, startDate }: ProductFormValues = context.parent;
        return useStartDate === null || !isEndedStatus(status) || useStartDate <= startDate;
      }),
  });
}

export function buildDefaultValues(
  record: ProductRecord | undefined,
  prefill: StackParamList['ProductEdit'],
  today: CalendarDate,
): ProductFormValues {
  const product = record?.product;
  return {
    name: product?.name ?? '',
    brand: product?.brand ?? '',
    category: product?.category ?? 'other',
    ingredientsRaw: product?.ingredientsRaw ?? prefill.ingredientsRaw ?? '',
    aiFilled: product?.aiFilled ?? false,
    photo: { kind: 'keep' },
    reminderDate: product?.reminderDate ?? null,
    status: prefill.status ?? 'in_use',
    startDate: today,
    useStartDate: null,
  };
}
