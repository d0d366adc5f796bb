import { z } from 'zod';

export const categorySchema = z
  .enum(['cleanser', 'toner', 'serum', 'moisturiser', 'sunscreen', 'base', 'lip', 'eye', 'other'])
  .meta({ id: 'Category' });

export type Category = z.infer<typeof categorySchema>;
