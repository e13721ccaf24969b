import { deleteAccount, type IdentityProof } from '@/services/api/generated';
import { eraseLogin, signOut } from '@/services/authSession';
import type { FileSharingService } from '@/types/platformServices';

export async function signOutAndEraseData(
  fileSharing: FileSharingService,
  userId: string,
): Promise<void> {
  await signOut();
  await fileSharing.deleteSavedFile(userId);
}

export async function deleteAccountAndEraseData(
  fileSharing: FileSharingService,
  userId: string,
  proof: IdentityProof,
): Promise<void> {
  await deleteAccount({ body: proof });
  await eraseLogin(userId);
  await fileSharing.deleteSavedFile(userId);
}
