import { array, boolean, object, string } from 'yup';
import {
  counterSchema,
  idSchema,
  instantSchema,
  noteSchema,
  uuidSchema,
} from '../common';

export const MAX_BREAK_COUNT = 20;
export const MAX_BULK_APPROVAL_COUNT = 200;

export const ENTRY_DECISIONS = ['approve', 'reject', 'void'] as const;
export type EntryDecision = (typeof ENTRY_DECISIONS)[number];

export const requiredNoteSchema = noteSchema.required('Add a note to say why');

/** The version of an entry that the caller saw. */
const entryVersionSchema = object({
  entryId: idSchema.required(),
  version: counterSchema.required(),
});

const spanSchema = object({
  start: instantSchema.required(),
  end: instantSchema.nullable().defined(),
});

export const proposeEntrySchema = object({
  /** The id of the change, and of the entry if `target` is `null`. */
  id: uuidSchema.required(),
  target: entryVersionSchema.nullable().default(null),
  siteId: idSchema.required(),
  times: spanSchema
    .shape({
      breaks: array(spanSchema.required())
        .max(MAX_BREAK_COUNT, `Add ${MAX_BREAK_COUNT} breaks or fewer`)
        .required(),
    })
    .required(),
  note: requiredNoteSchema,
});

export const editEntrySchema = proposeEntrySchema.shape({
  userId: idSchema.required(),
  /** Also approves the entry, if it has finished. */
  isApproved: boolean().required(),
});

export const replyToQuerySchema = entryVersionSchema.shape({
  id: uuidSchema.required(),
  note: requiredNoteSchema,
});

export const decideEntrySchema = entryVersionSchema.shape({
  id: uuidSchema.required(),
  decision: string().oneOf(ENTRY_DECISIONS).required(),
  note: noteSchema
    .defined()
    .when('decision', { is: 'approve', otherwise: () => requiredNoteSchema }),
});

export const approveEntriesSchema = object({
  id: uuidSchema.required(),
  targets: array(entryVersionSchema.required())
    .max(
      MAX_BULK_APPROVAL_COUNT,
      `Approve ${MAX_BULK_APPROVAL_COUNT} entries or fewer at a time`,
    )
    .required(),
});
