import {LOCAL_HOST, PORTS, PROJECT_ID} from '../../dev/settings';

const OOB_CODES_URL = `http://${LOCAL_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

/** Returns the type of each e-mail to `recipient` that the Auth emulator recorded instead of sending. */
export async function getAuthEmailTypes(recipient: string): Promise<string[]> {
  const {oobCodes} = await (await fetch(OOB_CODES_URL)).json();
  return oobCodes.filter(({email}) => email === recipient).map(({requestType}) => requestType);
}
