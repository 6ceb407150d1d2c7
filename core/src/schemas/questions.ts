// A lesson's quiz pool and exercise set. Their ids are the lesson's id.
import { z } from 'zod';
import { hashSchema, slugSchema } from './common';
import { assetsSchema, sheetBlockSchema } from './sheet';

const promptFields = {
  /** Unique within its pool or set. */
  id: slugSchema,
  prompt: z.string(),
  /** Shown instead of `prompt` when there is more to it than one paragraph. */
  promptBlocks: z.array(sheetBlockSchema).optional(),
  /** Sent only with premium. */
  explanation: z.string().optional(),
};

const numberKeySchema = z.object({
  value: z.string(),
  tolerance: z.string().optional(),
  unit: z.string().optional(),
  form: z.enum(['decimal', 'fraction']).optional(),
});
export type NumberKey = z.infer<typeof numberKeySchema>;

const questionFields = { ...promptFields, poolId: slugSchema, choices: z.array(z.string()) };

const questionSchema = z.discriminatedUnion('kind', [
  z.object({ ...questionFields, kind: z.enum(['single', 'multi']), correct: z.array(z.int()) }),
  /** Marking uses the exact `key`; `correct` and `tolerance` are its nearest floats. */
  z.object({
    ...questionFields,
    kind: z.literal('numeric'),
    correct: z.number(),
    tolerance: z.number().optional(),
    key: numberKeySchema,
  }),
]);
export type Question = z.infer<typeof questionSchema>;

export const poolSchema = z.object({
  id: slugSchema,
  /** The same for the free and the premium form. */
  version: hashSchema,
  /** True when it carries the explanations. */
  explained: z.boolean(),
  questions: z.array(questionSchema),
  assets: assetsSchema,
});
export type Pool = z.infer<typeof poolSchema>;

const wordKeySchema = z.object({
  accepted: z.array(z.string()),
  strict: z.enum(['accents', 'case']).optional(),
});
export type WordKey = z.infer<typeof wordKeySchema>;

const exerciseItemSchema = z.discriminatedUnion('kind', [
  /** `steps` are in the right order. */
  z.object({ ...promptFields, kind: z.literal('order'), steps: z.array(z.string()) }),
  z.object({
    ...promptFields,
    kind: z.literal('match'),
    headers: z.tuple([z.string(), z.string()]),
    pairs: z.array(z.tuple([z.string(), z.string()])),
  }),
  /** `text` holds one `<blank/>` for each of `blanks`. */
  z.object({ ...promptFields, kind: z.literal('blank'), text: z.string(), blanks: z.array(wordKeySchema) }),
]);
export type ExerciseItem = z.infer<typeof exerciseItemSchema>;

export const exerciseSetSchema = poolSchema
  .omit({ questions: true })
  .extend({ items: z.array(exerciseItemSchema) });
export type ExerciseSet = z.infer<typeof exerciseSetSchema>;
