import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import {
  isActive,
  typesOf,
  valueOf,
  type Change,
  type LiveAccessory,
} from '../../src/domain/accessory';
import { statusText } from '../../src/i18n/status';
import { createHomeKitGateway } from '../../src/services/home/homeKitGateway';
import type { Stores } from '../../src/store/createStores';
import { parseDump } from './dump';
import { createFakeServices } from './fakeServices';
import { createHapHomeKit, homeOfDump, type HapHomeKit } from './hapHomeKit';
import { launchHeadless } from './headlessApp';

const USAGE = 'usage: npm run -s inspect -- FILE... [--tile ID --set TYPE=VALUE]';

function print(line: object): void {
  console.log(JSON.stringify(line));
}

function fail(error: unknown, file?: string): void {
  const cause = error instanceof Error ? error.message : String(error);
  console.error((file ? `${file}: ${cause}` : cause).replace(/\s+/g, ' '));
  process.exitCode = 1;
}

function describe(tile: LiveAccessory): object {
  return {
    id: tile.id,
    name: tile.name,
    kind: tile.kind,
    status: statusText(tile, 'celsius'),
    active: isActive(tile),
    characteristics: typesOf(tile).map((type) => {
      const { range, options, writable } = tile.characteristics[type] ?? {};
      // A fan's speed is a share of its own range, and its step belongs to that range.
      const step = type === 'fanSpeed' ? undefined : range?.step;
      return {
        type,
        value: valueOf(tile, type),
        min: range?.min,
        max: range?.max,
        step,
        options,
        writable,
      };
    }),
  };
}

function parseChange(tile: LiveAccessory, setting: string): Change {
  const [name, text = ''] = setting.split('=');
  const type = typesOf(tile).find((one) => one === name);
  if (!type) throw new Error(`tile ${tile.id} has no ${name}`);
  const { writable, range, options } = tile.characteristics[type] ?? {};
  if (!writable) throw new Error(`${type} is read-only`);

  if (range) {
    if (!text.trim() || !Number.isFinite(Number(text))) throw new Error(`${type} takes a number`);
    return { [type]: Number(text) };
  }
  const allowed: string[] = options ?? ['true', 'false', '1', '0'];
  if (!allowed.includes(text)) throw new Error(`${type} takes one of: ${allowed.join(', ')}`);
  return { [type]: options ? text : text === 'true' || text === '1' };
}

async function write(
  app: Stores,
  native: HapHomeKit,
  id: string,
  settings: string[],
): Promise<void> {
  const tile = app.accessories.get(id);
  if (!tile) throw new Error(`there is no tile ${id}`);
  for (const change of settings.map((setting) => parseChange(tile, setting))) {
    await app.writes.change(id, change);
  }
  native.writes.forEach(print);
  const [toast] = app.toasts.getState().toasts;
  if (toast) throw new Error(toast.text);
  if (native.writes.length === 0) console.error('The app writes nothing for that change.');
}

async function inspect(
  file: string,
  { tile, set }: { tile?: string; set?: string[] },
): Promise<void> {
  // npm runs scripts from the project's root, wherever the user is.
  const bytes = readFileSync(path.resolve(String(process.env.INIT_CWD ?? '.'), file));
  const native = createHapHomeKit(homeOfDump(parseDump(new TextDecoder().decode(bytes))));
  const app = await launchHeadless(await createFakeServices(createHomeKitGateway(native)));
  // The stand-in has no latency, so one turn is enough for every first read.
  await setImmediate();
  try {
    if (tile && set) return await write(app, native, tile, set);
    for (const one of app.accessories.all()) print({ file: path.basename(file), ...describe(one) });
  } finally {
    app.stop();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { tile: { type: 'string' }, set: { type: 'string', multiple: true } },
  });
  if (positionals.length === 0 || !values.tile !== !values.set) throw new Error(USAGE);
  for (const file of positionals) await inspect(file, values).catch((error) => fail(error, file));
}

main().catch(fail);
