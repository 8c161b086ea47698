import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@permea/domain';
import {httpsCallable} from 'firebase/functions';
import {restartFirestoreConnection} from './connection';
import {hasFirebaseCode} from './errors';
import type {FirebaseClients} from './firebase';
import {REQUEST_TIMEOUT_MS} from './timeout';

export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClients,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  try {
    const {data} = await httpsCallable(firebase.functions, name, {timeout: REQUEST_TIMEOUT_MS})(
      input,
    );
    // TypeScript does not correlate `name` with its entry in `callableSchemas`.
    return callableSchemas[name].output.parse(data) as CallableOutput<Name>;
  } catch (error) {
    if (hasFirebaseCode(error, 'functions/deadline-exceeded', 'functions/internal')) {
      // An open listener does not notice an unreachable server; a new connection does.
      restartFirestoreConnection(firebase);
    }
    if (hasFirebaseCode(error, 'functions/unauthenticated')) {
      // Auth signs the user out if, and only if, the server rejects the refresh token.
      await firebase.auth.currentUser?.getIdToken(true);
    }
    throw error;
  }
}
