import type { Auth, UserRecord } from 'firebase-admin/auth';

export async function findUserByPhone(auth: Auth, phoneNumber: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ phoneNumber }]);
  return users[0];
}
