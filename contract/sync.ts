import { z } from 'zod';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_BODY_LENGTH,
  MAX_HEADING_LENGTH,
  MAX_TAB_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  TAB_COLOR_COUNT,
} from './limits';
import type { Entity } from './records';
import {
  EDITABLE_FIELDS,
  MAX_BATCH_OP_COUNT,
  type ChangedFields,
  type PushOp,
} from './sync-protocol';
import { createTextSchema, fileMetadataSchema } from './text-schema';

/** Lowercase only: PostgreSQL would return any other spelling of a UUID changed. */
const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const timestampSchema = z.int();
const positionSchema = z.int().min(-1e15).max(1e15);
const generationSchema = z.string().min(1).max(64);

function createChangedFieldsSchema(entity: Entity): z.ZodType<ChangedFields> {
  return z.partialRecord(z.enum([...EDITABLE_FIELDS[entity], 'deletedAt']), timestampSchema);
}

const recordShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

/** The part of an op that names its record; readable in most ops that fail `pushOpSchema`. */
export const opTargetSchema = z.object({ entityId: idSchema });

const opShape = {
  ...opTargetSchema.shape,
  id: idSchema,
  entity: z.enum(['tab', 'note', 'section', 'attachment']),
};

const upsertShape = {
  ...opShape,
  op: z.literal('upsert'),
  baseBodyHash: z.hash('sha256').nullable(),
};

const upsertSchema = z.discriminatedUnion('entity', [
  z.object({
    ...upsertShape,
    entity: z.literal('tab'),
    changedFields: createChangedFieldsSchema('tab'),
    record: z.object({
      ...recordShape,
      name: createTextSchema(MAX_TAB_NAME_LENGTH).min(1),
      color: z.int().min(0).lt(TAB_COLOR_COUNT),
      position: positionSchema,
      templateNoteId: idSchema.nullable(),
      createdAt: timestampSchema,
      archivedAt: timestampSchema.nullable(),
    }),
  }),
  z.object({
    ...upsertShape,
    entity: z.literal('note'),
    changedFields: createChangedFieldsSchema('note'),
    record: z.object({
      ...recordShape,
      tabId: idSchema,
      title: createTextSchema(MAX_TITLE_LENGTH),
      position: positionSchema,
      revision: z.int(),
      createdAt: timestampSchema,
    }),
  }),
  z.object({
    ...upsertShape,
    entity: z.literal('section'),
    changedFields: createChangedFieldsSchema('section'),
    record: z.object({
      ...recordShape,
      noteId: idSchema,
      heading: createTextSchema(MAX_HEADING_LENGTH),
      body: createTextSchema(MAX_BODY_LENGTH),
      position: positionSchema,
      conflictOfSectionId: idSchema.nullable(),
    }),
  }),
  z.object({
    ...upsertShape,
    entity: z.literal('attachment'),
    changedFields: createChangedFieldsSchema('attachment'),
    record: z.object({
      ...recordShape,
      noteId: idSchema,
      kind: z.enum(['photo', 'file']),
      fileName: fileMetadataSchema,
      mimeType: fileMetadataSchema,
      sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
      remotePath: z.string().nullable(),
      createdAt: timestampSchema,
    }),
  }),
]);

export const pushOpSchema: z.ZodType<PushOp> = z
  .discriminatedUnion('op', [
    upsertSchema,
    z.object({ ...opShape, op: z.literal('delete'), baseVersion: z.int().min(0) }),
    z.object({ ...opShape, op: z.literal('purge'), parentId: idSchema.optional() }),
  ])
  .refine((op) => op.op !== 'upsert' || op.record.id === op.entityId);

/** Leaves the ops unchecked: `applyBatch` validates each, so that an invalid one fails alone. */
export const pushRequestSchema = z.object({
  deviceId: idSchema,
  batchSequence: z.int().min(1),
  databaseGeneration: generationSchema.nullable(),
  ops: z.array(z.unknown()).max(MAX_BATCH_OP_COUNT),
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  databaseGeneration: generationSchema.optional(),
  skipCount: z.stringbool().optional(),
});

/** The first and only message that a client sends on `GET /sync/events`. */
export const eventsAuthSchema = z.object({ accessToken: z.string().min(1).max(1_000) });

export const fileParamsSchema = z.object({ attachmentId: idSchema });
