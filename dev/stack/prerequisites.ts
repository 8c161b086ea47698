import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {LOCAL_HOST} from '../settings';
import {ScriptError} from './runScript';

const INSTALL_INSTRUCTIONS = {
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

export function assertCommandsInstalled(): void {
  for (const [command, instruction] of Object.entries(INSTALL_INSTRUCTIONS)) {
    if (!which.sync(command, {nothrow: true})) {
      throw new ScriptError(`${command} not found on PATH. ${instruction}`);
    }
  }
}

/** `ports` maps the name of each server to its port. */
export async function assertPortsAvailable(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer(socket => socket.destroy()).listen(port, LOCAL_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new ScriptError(`Port ${port} (${name}) is in use. Stop the process listening on it.`);
    }
    await once(server.close(), 'close');
  }
}
