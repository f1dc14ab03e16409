import { userStatusRequestSchema, type UserStatusReply } from '../../../domain/account/signIn';
import { findUserByUid } from './authUsers';
import { parseSignInRequest } from './parseSignInRequest';

/**
 * Tells a phone that lost its credential whether the user was deleted: the client SDK reports a deleted user and a
 * revoked token with one error code. A uid holds 64 random bits, so an address cannot be looked up through this.
 */
export async function getUserStatus(data: unknown): Promise<UserStatusReply> {
  const { uid } = parseSignInRequest(userStatusRequestSchema, data);
  return { isDeleted: (await findUserByUid(uid)) === null };
}
