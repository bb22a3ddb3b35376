import { spawn, type ChildProcess } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const CONFIG_PATH = fileURLToPath(new URL('../deploy/mediamtx.yml', import.meta.url));
const HOST = '127.0.0.1';
// The API is the last listener that MediaMTX opens.
const READY_MESSAGE = '[API] listener opened';
const MAX_LOG_LINE_COUNT = 500;

interface MediaMtxOptions {
  /** The default is the shipped configuration. */
  configPath?: string;
  /** Further MTX_ variables. `undefined` removes one. */
  overrides?: NodeJS.ProcessEnv;
}

/** Holds each port until all are chosen, so that they differ. */
async function findFreeAddresses() {
  const createListener = () => createServer().listen(0, HOST);
  const sockets = {
    api: createListener(),
    hls: createListener(),
    webRtc: createListener(),
    playback: createListener(),
    media: createSocket('udp4').bind(0, HOST),
  };
  await Promise.all(Object.values(sockets).map((socket) => once(socket, 'listening')));
  const getAddress = (name: keyof typeof sockets) =>
    `${HOST}:${(sockets[name].address() as AddressInfo).port}`;
  const addresses = {
    api: getAddress('api'),
    hls: getAddress('hls'),
    webRtc: getAddress('webRtc'),
    playback: getAddress('playback'),
    media: getAddress('media'),
  };
  await Promise.all(Object.values(sockets).map((socket) => once(socket.close(), 'close')));
  return addresses;
}

function spawnMediaMtx(configPath: string, env: NodeJS.ProcessEnv, logLines: string[]) {
  const child = spawn('mediamtx', [configPath], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('close', () => process.off('exit', killChild));

  return new Promise<ChildProcess>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (logLines.push(line) > MAX_LOG_LINE_COUNT) logLines.shift();
      if (line.includes(READY_MESSAGE)) resolve(child);
    });
    child.once('error', (error) =>
      reject(new Error(`Cannot run mediamtx, which must be on the PATH: ${error.message}`)),
    );
    child.once('close', () => reject(new Error(`mediamtx exited: ${logLines.at(-1)}`)));
  });
}

/** Runs MediaMTX on free loopback ports and with a random password. */
export async function startMediaMtx({ configPath = CONFIG_PATH, overrides }: MediaMtxOptions = {}) {
  const addresses = await findFreeAddresses();
  const password = randomBytes(24).toString('hex');
  const childEnvironment = {
    PATH: process.env.PATH,
    MTX_LOGLEVEL: 'info',
    MTX_AUTHINTERNALUSERS_0_PASS: `sha256:${createHash('sha256').update(password).digest('base64')}`,
    MTX_APIADDRESS: addresses.api,
    MTX_HLSADDRESS: addresses.hls,
    MTX_WEBRTCADDRESS: addresses.webRtc,
    MTX_PLAYBACKADDRESS: addresses.playback,
    MTX_WEBRTCLOCALUDPADDRESS: addresses.media,
    MTX_WEBRTCIPSFROMINTERFACES: 'false',
    MTX_WEBRTCADDITIONALHOSTS: HOST,
    ...overrides,
  };
  const logLines: string[] = [];
  let child: ChildProcess | null = null;

  async function start(): Promise<void> {
    child ??= await spawnMediaMtx(configPath, childEnvironment, logLines);
  }

  async function stop(): Promise<void> {
    if (child?.kill('SIGINT')) await once(child, 'close');
    child = null;
  }

  await start();
  return {
    /** The settings that point a Tiltwatch server at this instance. */
    environment: {
      MEDIAMTX_USERNAME: 'tiltwatch',
      MEDIAMTX_PASSWORD: password,
      MEDIAMTX_API_URL: `http://${addresses.api}`,
      MEDIAMTX_HLS_URL: `http://${addresses.hls}`,
      MEDIAMTX_WEBRTC_URL: `http://${addresses.webRtc}`,
      MEDIAMTX_PLAYBACK_URL: `http://${addresses.playback}`,
    },
    logLines,
    /** After `stop`, runs it again on the same ports. */
    start,
    stop,
    restart: () => stop().then(start),
    close: stop,
  };
}

export type RunningMediaMtx = Awaited<ReturnType<typeof startMediaMtx>>;
