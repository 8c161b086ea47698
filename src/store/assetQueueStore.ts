import * as z from 'zod';
import {assetMutationSchema, type AssetMutation, type MutationResult} from '../services/assets';
import {userStorage} from '../services/storage';
import {createPersistedStore} from './createPersistedStore';

export const useAssetQueueStore = createPersistedStore({
  name: 'assetQueue',
  storage: userStorage,
  schema: z.object({
    pendingMutations: z.array(assetMutationSchema),
    // Kept until the user dismisses them.
    rejectedMutations: z.array(assetMutationSchema),
  }),
  initialState: {pendingMutations: [], rejectedMutations: []},
});

export function enqueueMutation(mutation: AssetMutation): void {
  useAssetQueueStore.setState(({pendingMutations}) => ({
    pendingMutations: [...pendingMutations, mutation],
  }));
}

/** Returns false if `mutationId` is not pending, as after a repeated send or a change of user. */
export function dequeueMutation(mutationId: string, result: MutationResult): boolean {
  const {pendingMutations, rejectedMutations} = useAssetQueueStore.getState();
  const [firstMutation, ...otherMutations] = pendingMutations;
  if (firstMutation?.id !== mutationId) {
    return false;
  }
  // The latest result for an asset supersedes its earlier rejections.
  const otherRejections = rejectedMutations.filter(
    ({assetId}) => assetId !== firstMutation.assetId,
  );
  useAssetQueueStore.setState({
    pendingMutations: otherMutations,
    rejectedMutations:
      result === 'rejected' ? [...otherRejections, firstMutation] : otherRejections,
  });
  return true;
}

export function dismissRejectedMutation(mutationId: string): void {
  useAssetQueueStore.setState(({rejectedMutations}) => ({
    rejectedMutations: rejectedMutations.filter(({id}) => id !== mutationId),
  }));
}
