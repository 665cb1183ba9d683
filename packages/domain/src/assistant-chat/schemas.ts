import { object, type InferType } from 'yup';
import { createTextSchema, idSchema, uuidSchema } from '../common';

export const MAX_QUESTION_LENGTH = 300;

/** `userId` and `siteId` select one of the candidates of an ambiguous name. */
export const assistantQuestionSchema = object({
  id: uuidSchema.required(),
  question: createTextSchema(MAX_QUESTION_LENGTH).required('Type a question'),
  userId: idSchema,
  siteId: idSchema,
});

export type AssistantQuestion = InferType<typeof assistantQuestionSchema>;
