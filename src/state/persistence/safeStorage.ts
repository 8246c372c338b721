// The storage behind redux-persist, which by itself overwrites whatever it failed to read.
import { shallowEqual } from 'react-redux';
import type { Storage } from 'redux-persist';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../api/services';
import type { ReadStatus, SliceHealth } from '../storageHealth';
import { FORMAT_VERSION, type Format, type SliceKey } from './formats';

/** Damaged text stays under its key and the slice moves on to the next: "history.2", "history.3"… */
const MAX_KEYS = 9;

const versioned = z.object({ version: z.int() });
const envelope = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
  unreadable: z.array(z.unknown()),
});

interface Contents<State> {
  status: ReadStatus;
  state?: State;
  /** Records that failed validation, written back with every save. */
  unreadable?: unknown[];
  /** Where to write. None if writing could destroy something. */
  key?: string;
}

function parse<State>(text: string, format: Format<State>): Contents<State> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { status: 'damaged' };
  }
  if ((versioned.safeParse(json).data?.version ?? 0) > FORMAT_VERSION) return { status: 'newer' };
  const stored = envelope.safeParse(json).data;
  const decoded = stored && format.decode(stored.data);
  if (!stored || !decoded) return { status: 'damaged' };
  const status = decoded.unreadable.length > 0 ? 'badRecords' : 'ok';
  return { status, state: decoded.state, unreadable: [...stored.unreadable, ...decoded.unreadable] };
}

async function read<State>(
  device: KeyValueStorage,
  slice: SliceKey,
  format: Format<State>,
): Promise<Contents<State>> {
  for (let n = 1; n <= MAX_KEYS; n++) {
    const key = n === 1 ? slice : `${slice}.${n}`;
    const text = await device.getItem(key);
    if (text === null) return { status: n === 1 ? 'ok' : 'damaged', key };
    const contents = parse(text, format);
    if (contents.status === 'newer') return contents;
    if (contents.status !== 'damaged') return { ...contents, key };
  }
  return { status: 'failed' };
}

interface Listener {
  report(slice: SliceKey, health: Partial<SliceHealth>): void;
  reread(slice: SliceKey, stored: object): void;
}

export type StorageFor = <State extends object>(
  slice: SliceKey,
  format: Format<State>,
  initial: State,
) => Storage;

export function createSafeStorage(device: KeyValueStorage, { report, reread }: Listener): StorageFor {
  const unwritten = new Map<SliceKey, { key: string; text: string }>();
  let writing = Promise.resolve();

  /** Takes along whatever failed before, of any slice. */
  async function writeAll(): Promise<void> {
    for (const [slice, entry] of [...unwritten]) {
      try {
        await device.setItem(entry.key, entry.text);
        if (unwritten.get(slice) === entry) unwritten.delete(slice);
        report(slice, { writeFailed: false });
      } catch {
        report(slice, { writeFailed: true });
      }
    }
  }

  return <State extends object>(slice: SliceKey, format: Format<State>, initial: State) => {
    let contents: Contents<State> = { status: 'loading' };
    let lastState = initial;
    const getItem = async (): Promise<State | undefined> => {
      contents = await read(device, slice, format).catch(() => ({ status: 'failed' as const }));
      lastState = { ...initial, ...contents.state };
      report(slice, { read: contents.status });
      return contents.state;
    };
    device.watch?.(async (key) => {
      const stored = key === contents.key && (await getItem());
      if (stored) reread(slice, stored);
    });
    return {
      getItem,
      async setItem(_: string, state: State) {
        const { key, unreadable = [] } = contents;
        // redux-persist also writes back what it has just read.
        if (!key || shallowEqual(state, lastState)) return writing;
        lastState = { ...state };
        const text = JSON.stringify({ version: FORMAT_VERSION, data: format.encode(state), unreadable });
        unwritten.set(slice, { key, text });
        writing = writing.then(writeAll);
        return writing;
      },
      removeItem: () => Promise.reject(new Error('Stored data is never purged')),
    };
  };
}
