import { z } from 'zod';
import {
  MAX_BODY_LENGTH,
  MAX_HEADING_LENGTH,
  MAX_TAB_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  TAB_COLOR_COUNT,
} from '../../../contract/limits';
import { createTextSchema, fileMetadataSchema } from '../../../contract/text-schema';

/** The export format; docs/export-format.md describes each field. */
export const FORMAT_NAME = 'softreturn';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const MANIFEST_PAGE_DIRECTORY = 'manifest';

const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
const timestampsShape = { createdAt: timestampSchema, updatedAt: timestampSchema };

const sectionSchema = z.object({
  heading: createTextSchema(MAX_HEADING_LENGTH),
  /** A range of the Markdown file in UTF-16 code units, or the text where UTF-8 cannot hold it. */
  body: z.union([z.tuple([z.int().min(0), z.int().min(0)]), createTextSchema(MAX_BODY_LENGTH)]),
  /** On a conflict copy: the index of its section, or -1 when that one was deleted. */
  conflictOfIndex: z.int().optional(),
  updatedAt: timestampSchema,
});

const attachmentSchema = z.object({
  ...timestampsShape,
  path: z.string(),
  kind: z.enum(['photo', 'file']),
  fileName: fileMetadataSchema,
  mimeType: fileMetadataSchema,
});

const noteSchema = z.object({
  ...timestampsShape,
  path: z.string(),
  crc32: z.int(),
  title: createTextSchema(MAX_TITLE_LENGTH),
  isTemplate: z.boolean(),
  sections: z.array(sectionSchema),
  attachments: z.array(attachmentSchema),
});

const tabSchema = z.object({
  ...timestampsShape,
  id: z.string(),
  name: createTextSchema(MAX_TAB_NAME_LENGTH).min(1),
  color: z.int().min(0).lt(TAB_COLOR_COUNT),
  archivedAt: timestampSchema.nullable(),
  directory: z.string(),
  pagePaths: z.array(z.string()),
});

export const manifestPageSchema = z.array(noteSchema);

export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  tabs: z.array(tabSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestNote = z.infer<typeof noteSchema>;
export type ManifestSection = z.infer<typeof sectionSchema>;
export type ManifestAttachment = z.infer<typeof attachmentSchema>;
