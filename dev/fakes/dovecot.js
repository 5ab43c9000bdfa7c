import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { findSparePorts, LOOPBACK } from '../stack/ports.js';
import { imapCredentials, MAILBOX_PASSWORD } from './imap.js';

function configuration(folder, port) {
  // Dovecot serves no mail as root.
  const user = process.getuid() === 0 ? 'nobody' : userInfo().username;
  const group = execFileSync('id', ['-gn', user], { encoding: 'utf8' }).trim();
  return `
protocols = imap
listen = ${LOOPBACK}
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = /dev/stderr
default_login_user = ${user}
default_internal_user = ${user}
default_internal_group = ${group}
ssl = required
ssl_cert = <${folder}/cert.pem
ssl_key = <${folder}/key.pem
auth_failure_delay = 0
mail_location = maildir:~
mail_fsync = never
passdb {
  driver = static
  args = password=${MAILBOX_PASSWORD}
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${folder}/mail/%u
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = 0
  }
  inet_listener imaps {
    port = ${port}
  }
}
`;
}

function prepareFolder(port) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-dovecot-'));
  const { key, cert } = imapCredentials();
  mkdirSync(join(folder, 'mail'));
  chmodSync(folder, 0o755);
  chmodSync(join(folder, 'mail'), 0o777);
  writeFileSync(join(folder, 'key.pem'), key);
  writeFileSync(join(folder, 'cert.pem'), cert);
  writeFileSync(join(folder, 'dovecot.conf'), configuration(folder, port));
  return folder;
}

/** Runs Dovecot 2.3 on loopback from a temporary folder. Every address has a mailbox there. */
export async function startDovecot(program) {
  const { imap: port } = await findSparePorts();
  const folder = prepareFolder(port);
  const child = spawn(program, ['-F', '-c', join(folder, 'dovecot.conf')]);
  const exited = once(child, 'exit');

  const log = [];
  await new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      log.push(line);
      if (line.includes('starting up')) resolve();
    });
    exited.then(() => reject(new Error(`Dovecot did not start:\n${log.join('\n')}`)), reject);
  });

  return {
    port,
    /** Without its own files, Dovecot numbers a mailbox afresh under a new UIDVALIDITY. */
    renumber(address) {
      const home = join(folder, 'mail', address);
      const names = readdirSync(home).filter((name) => /^dovecot.*(index|uidlist)/.test(name));
      for (const name of names) rmSync(join(home, name), { force: true });
    },
    async stop() {
      child.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
