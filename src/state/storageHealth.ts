// How reading and writing each stored slice went, so that the user can be told.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceKey } from './persistence/formats';

export type ReadStatus = 'loading' | 'ok' | 'badRecords' | 'damaged' | 'failed' | 'newer';

export interface SliceHealth {
  read: ReadStatus;
  writeFailed: boolean;
  dismissed: boolean;
}

const unread: SliceHealth = { read: 'loading', writeFailed: false, dismissed: false };
const initialState: Record<SliceKey, SliceHealth> = {
  history: unread,
  calibrations: unread,
  settings: unread,
  entitlement: unread,
};

export const storageHealth = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    healthReported(state, { payload }: PayloadAction<{ slice: SliceKey; health: Partial<SliceHealth> }>) {
      const { slice, health } = payload;
      Object.assign(state[slice], health);
      if (health.read || health.writeFailed) state[slice].dismissed = false;
    },
    noticesDismissed(state) {
      for (const health of Object.values(state)) health.dismissed = true;
    },
  },
});

export const { healthReported, noticesDismissed } = storageHealth.actions;

export function isWritable({ read }: SliceHealth): boolean {
  return read === 'ok' || read === 'badRecords' || read === 'damaged';
}

export function noticeOf(health: SliceHealth): Exclude<ReadStatus, 'ok'> | 'writeFailed' | undefined {
  if (health.dismissed) return undefined;
  if (health.writeFailed) return 'writeFailed';
  return health.read === 'ok' ? undefined : health.read;
}
