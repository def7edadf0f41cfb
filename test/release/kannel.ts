import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import type { RecordedSms } from '../fakes/smsSender';
import { waitUntil } from '../support/waitUntil';

const HOST = '127.0.0.1';
const FAKE_SMS_CENTRE_PATH = '/usr/lib/kannel/test/fakesmsc';
/** "Got message 1: <FROM TO text TEXT>", or "udh HEADER data BYTES" for a part of a long one. */
const MESSAGE_LINE_PATTERN = /Got message \d+: <\S+ (\S+) (?:udh (\S+) )?(text|data|ucs-2) (.*)>$/;

function buildConfiguration(
  [adminPort, boxPort, centrePort, sendPort]: number[],
  password: string,
) {
  return `
group = core
admin-interface = ${HOST}
admin-port = ${adminPort}
admin-password = ${password}
smsbox-interface = ${HOST}
smsbox-port = ${boxPort}

group = smsc
smsc = fake
our-host = ${HOST}
port = ${centrePort}
connect-allow-ip = ${HOST}

group = smsbox
bearerbox-host = ${HOST}
sendsms-interface = ${HOST}
sendsms-port = ${sendPort}

group = sendsms-user
username = ghatline
password = ${password}
concatenation = true
max-messages = 6
`;
}

/** Returns a function that reads the fake SMS centre's log, and joins the parts of long messages. */
function createLogParser(messages: RecordedSms[]) {
  const partsByReference = new Map<string, string[]>();
  return (line: string) => {
    const [, phone, header, format, content] = MESSAGE_LINE_PATTERN.exec(line) ?? [];
    if (!phone) return;
    const bytes = unescapeBuffer(content, true);
    // The log does not name the coding of a part, but only UCS-2 text has zero bytes.
    const decodedText = bytes.includes(0) ? bytes.swap16().toString('utf16le') : bytes.toString();
    const [reference, partCount, partNumber] = header
      ? unescapeBuffer(header, true).subarray(-3)
      : [0, 1, 1];
    const key = `${phone}:${reference}`;
    const parts = partsByReference.get(key) ?? [];
    parts[partNumber - 1] = format === 'text' ? content : decodedText;
    partsByReference.set(key, parts);
    if (parts.filter(Boolean).length < partCount) return;
    partsByReference.delete(key);
    messages.push({ phone, text: parts.join('') });
  };
}

/** Starts Debian's Kannel and its fake SMS centre, on free ports of the loopback interface only. */
export async function startKannel() {
  if (!existsSync(FAKE_SMS_CENTRE_PATH)) {
    throw new Error(`${FAKE_SMS_CENTRE_PATH} is missing: install kannel and kannel-extras`);
  }
  const ports = await Promise.all(Array.from({ length: 4 }, () => getPort({ host: HOST })));
  const [adminPort, , centrePort, sendPort] = ports;
  const password = randomUUID();
  const directory = await mkdtemp(join(tmpdir(), 'ghatline-kannel-'));
  const configurationPath = join(directory, 'kannel.conf');
  await writeFile(configurationPath, buildConfiguration(ports, password));

  const children: ChildProcess[] = [];
  const messages: RecordedSms[] = [];
  const parseLogLine = createLogParser(messages);
  const killChildren = () => children.forEach((child) => child.kill('SIGKILL'));
  process.once('exit', killChildren);

  async function startProgram(path: string, programArguments: string[], readyPattern: RegExp) {
    const child = spawn(path, programArguments, { cwd: directory });
    children.push(child);
    await once(child, 'spawn');
    createInterface(child.stderr).on('line', (line) => {
      if (/PANIC|ERROR/.test(line)) console.error(line);
      parseLogLine(line);
    });
    await waitUntil(async () => {
      const response = await fetch(`http://${HOST}:${adminPort}/status.txt`).catch(() => null);
      return response && readyPattern.test(await response.text());
    });
  }

  async function stopKannel() {
    killChildren();
    await rm(directory, { recursive: true });
  }

  try {
    await startProgram('/usr/sbin/bearerbox', [configurationPath], /Status: running/);
    await startProgram('/usr/sbin/smsbox', [configurationPath], /smsbox:/);
    // With `-m 0`, it only receives, and never sends the message that it requires as an argument.
    const centreArguments = ['-H', HOST, '-r', String(centrePort), '-m', '0', '1 2 text unused'];
    await startProgram(FAKE_SMS_CENTRE_PATH, centreArguments, /FAKE:\d+ \(online/);
  } catch (error) {
    await stopKannel();
    throw error;
  }

  return {
    /** The settings with which a server sends through this gateway. */
    environment: {
      KANNEL_URL: `http://${HOST}:${sendPort}`,
      KANNEL_USERNAME: 'ghatline',
      KANNEL_PASSWORD: password,
      SMS_SENDER_ID: 'GHATLN',
    },
    /** What the SMS centre has received, oldest first. */
    messages,
    waitForSms: (phone: string) =>
      waitUntil(() => messages.findLast((message) => message.phone === phone)?.text),
    stop: stopKannel,
  };
}
