import type {Firestore} from 'firebase-admin/firestore';
import {uploadArticles} from '../../scripts/articles/uploadArticles';
import {getProviderDate, PROVIDER} from './provider';
import {createUpcomingSlots} from './slots';
import {writeDocuments} from './writeDocuments';

/** Writes the data that all accounts share: provider settings, slots and articles. */
export async function seedProviderData(firestore: Firestore, nowMs: number): Promise<void> {
  const today = getProviderDate(nowMs);
  await firestore.doc('settings/provider').set(PROVIDER);
  await writeDocuments(firestore, 'slots', createUpcomingSlots(today));
  await uploadArticles(firestore);
}
