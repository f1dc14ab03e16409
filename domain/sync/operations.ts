import * as z from 'zod';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { RECORD_ENTITIES } from '../records';

const OPERATION_ENTITIES = [...RECORD_ENTITIES, 'action'] as const;
export type OperationEntity = (typeof OPERATION_ENTITIES)[number];

/** The envelope of one edit. `payloadSchemas.ts` validates the entity's fields when the operation is applied. */
export const operationSchema = z.object({
  id: idSchema,
  clientSeq: z.int().min(0),
  createdAt: timestampSchema,
  entity: z.enum(OPERATION_ENTITIES),
  op: z.enum(['create', 'update', 'delete']),
  payload: z.looseObject({
    id: idSchema,
    updatedAt: timestampSchema,
    playerId: idSchema.nullish(),
    gameId: idSchema.nullish(),
    /** On the delete that completes a move: the id of the copy, whose create must be accepted first. */
    replacementId: idSchema.optional(),
  }),
});

export type PendingOp = Readonly<z.infer<typeof operationSchema>>;

export const REFUSAL_REASONS = ['playerLimit', 'missingParent', 'invalid', 'tooLarge'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The id of the document that `operation` writes. An action is stored inside its game. */
export function getDocumentId({ entity, payload }: PendingOp): string {
  return entity === 'action' && payload.gameId ? payload.gameId : payload.id;
}

/** The ids whose create must be accepted before `operation` is applied. */
export function getDependencyIds({ op, payload }: PendingOp): string[] {
  const ownId = op === 'update' ? payload.id : null;
  return [ownId, payload.playerId, payload.gameId, payload.replacementId].filter((id) => typeof id === 'string');
}
