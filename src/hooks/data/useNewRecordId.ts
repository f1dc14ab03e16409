import { useState } from 'react';
import { createId } from '../../utils/createId';

/** Returns one fresh id for the life of a form, so that a second press of Save cannot create a second record. */
export function useNewRecordId(): string {
  const [id] = useState(createId);
  return id;
}
