import { clearAccountItineraries } from '@/entities/itinerary';
import { signOut } from '@/entities/session';
import { deleteAccount } from '@/shared/api';
import type { TokenStorage } from '@/shared/device';
import { erasePersistedUserData } from '@/shared/storage';

/** Deletes the account on the server, and only then its data on this device. */
export async function eraseAccount(userId: string, tokenStorage: TokenStorage): Promise<void> {
  await deleteAccount();
  await signOut(tokenStorage);
  erasePersistedUserData(userId);
  await clearAccountItineraries(userId);
}
