import { getAuth } from 'firebase-admin/auth';

import { findUserByUid } from './authUsers';
import { deleteSignInData } from './codeStore';

/** Deletes the Auth user and its address's sign-in code. A repeat does not affect a new account at that address. */
export async function deleteUser(uid: string): Promise<void> {
  const user = await findUserByUid(uid);
  if (!user) return;
  // The Auth user is the last record of the address, so it must outlive the code.
  if (user.email) await deleteSignInData(user.email);
  await getAuth().deleteUser(uid);
}
