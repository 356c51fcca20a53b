// Reports that the server has not accepted yet, oldest first. Every report
// passes through this stored queue, so that none is lost to a failed request.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../../helpers/units';
import type { ReportCreate } from '../../../services/api.generated';
import { signedIn } from '../../account/sessionSlice';
import { signedOut } from '../../appEvents';

export const REPORT_INTERVAL_MS = MINUTE_MS;

export type ReportDraft = Omit<ReportCreate, 'ageS' | 'idempotencyKey'>;

export interface QueuedReport {
  draft: ReportDraft;
  idempotencyKey: string;
  observedAtMs: number;
}

interface QueueState {
  /** The account that made the queued reports. */
  userId: string | null;
  items: QueuedReport[];
  /** The latest observation time that the server can have recorded. */
  lastAcceptedAtMs: number | null;
  isSending: boolean;
}

const initialState: QueueState = {
  userId: null,
  items: [],
  lastAcceptedAtMs: null,
  isSending: false,
};

function removeItem(state: QueueState, { idempotencyKey }: QueuedReport): void {
  state.items = state.items.filter(
    item => item.idempotencyKey !== idempotencyKey
  );
}

function clearQueue(state: QueueState): void {
  state.userId = null;
  state.items = [];
  state.lastAcceptedAtMs = null;
}

export const queueSlice = createSlice({
  name: 'reportQueue',
  initialState,
  reducers: {
    reportQueued(
      state,
      { payload }: PayloadAction<{ userId: string; item: QueuedReport }>
    ) {
      state.userId = payload.userId;
      state.items.push(payload.item);
    },
    queuedReportAccepted(
      state,
      { payload }: PayloadAction<{ item: QueuedReport; acceptedAtMs: number }>
    ) {
      removeItem(state, payload.item);
      state.lastAcceptedAtMs = payload.acceptedAtMs;
    },
    queuedReportDropped(state, { payload }: PayloadAction<QueuedReport>) {
      removeItem(state, payload);
    },
    sendingChanged(state, action: PayloadAction<boolean>) {
      state.isSending = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, { payload }) => {
        if (payload.reason !== 'expired') clearQueue(state);
      })
      .addCase(signedIn, (state, { payload }) => {
        if (payload.user.id !== state.userId) clearQueue(state);
      }),
  selectors: {
    selectQueuedCount: state => state.items.length,
    /** When the one-per-minute rule allows the next report. */
    selectNextReportTimeMs(state): number {
      const lastReportAtMs =
        state.items.at(-1)?.observedAtMs ?? state.lastAcceptedAtMs;
      return lastReportAtMs === null ? 0 : lastReportAtMs + REPORT_INTERVAL_MS;
    },
  },
});

export const {
  reportQueued,
  queuedReportAccepted,
  queuedReportDropped,
  sendingChanged,
} = queueSlice.actions;
export const { selectQueuedCount, selectNextReportTimeMs } =
  queueSlice.selectors;
