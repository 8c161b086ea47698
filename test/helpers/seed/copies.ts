import {adminFirestore} from '../admin';

/** Copies the document at `path` in one batch, which the emulator commits faster than separate writes. */
export async function seedCopies(
  path: string,
  copyCount: number,
  getFields?: (index: number) => object,
): Promise<void> {
  const source = await adminFirestore.doc(path).get();
  const batch = adminFirestore.batch();
  for (let index = 0; index < copyCount; index++) {
    batch.create(source.ref.parent.doc(), {...source.data(), ...getFields?.(index)});
  }
  await batch.commit();
}
