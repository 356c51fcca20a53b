// Speaks guidance events in the driver's voice, as far as the sound mode allows.

import { CHARACTER_VOICES, isSameLanguage } from '../../../config/voices';
import { playUtterance, type Voice } from '../../../guidance/voice/playback';
import { createSpeechQueue } from '../../../guidance/voice/speechQueue';
import { describeSample } from '../../../guidance/voice/utterances';
import { appStopped } from '../../appEvents';
import type { AppThunk, RootState, StartListening } from '../../types';
import {
  driveEnded,
  driveStarted,
  planChanged,
  selectIsDriving,
} from '../driveSlice';
import { guidanceEventEmitted } from '../guidanceSlice';
import { selectDownloadedVoicePacks } from '../voicePacksSlice';
import { previewVoice, type VoiceChoice } from '../voiceThunks';
import {
  announceDeparture,
  announceEvent,
  announceNotice,
  type Announcement,
  type AnnouncementCategory,
} from './announcements';

const AUDIBLE_CATEGORIES: Record<
  RootState['preferences']['soundMode'],
  AnnouncementCategory[]
> = {
  on: ['direction', 'warning', 'preview'],
  alerts: ['warning', 'preview'],
  muted: ['preview'],
};

function resolveVoice(state: RootState, overrides?: VoiceChoice): Voice {
  const { voiceLanguage, voiceId, voicePackId, units } = {
    ...state.preferences,
    ...overrides,
  };
  const character = CHARACTER_VOICES.find(({ id }) => id === voicePackId);
  const pack = selectDownloadedVoicePacks(state)[voicePackId];
  return {
    language: voiceLanguage,
    units,
    voiceId,
    characterId: character?.id ?? null,
    rate: character?.rate ?? 1,
    pitch: character?.pitch ?? 1,
    recordedPack:
      pack && isSameLanguage(pack.language, voiceLanguage) ? pack : null,
  };
}

export function addVoiceListeners(startListening: StartListening): void {
  const queue = createSpeechQueue();

  const enqueueAnnouncement =
    ({ category, compose }: Announcement, overrides?: VoiceChoice): AppThunk =>
    (_, getState, { adapters }) =>
      queue.enqueue({
        isUrgent: category === 'direction',
        async play(signal) {
          const state = getState();
          if (
            !AUDIBLE_CATEGORIES[state.preferences.soundMode].includes(category)
          )
            return;
          const voice = resolveVoice(state, overrides);
          const utterance = compose(state, voice);
          if (utterance)
            await playUtterance(utterance, voice, adapters, signal);
        },
      });

  startListening({
    predicate: (action, state, previousState) =>
      appStopped.match(action) ||
      previewVoice.match(action) ||
      selectIsDriving(state) !== selectIsDriving(previousState) ||
      state.preferences.soundMode !== previousState.preferences.soundMode,
    effect: () => queue.clear(),
  });

  startListening({
    actionCreator: guidanceEventEmitted,
    effect(action, { dispatch }) {
      const announcement = announceEvent(action.payload);
      if (announcement) dispatch(enqueueAnnouncement(announcement));
    },
  });

  startListening({
    actionCreator: driveStarted,
    effect(_, { dispatch }) {
      dispatch(enqueueAnnouncement(announceDeparture('start')));
    },
  });

  startListening({
    actionCreator: planChanged,
    effect({ payload: { change } }, { dispatch }) {
      if (change.reason === 'faster') {
        dispatch(enqueueAnnouncement(announceNotice('fasterRoute', 'warning')));
      } else if (change.reason === 'closure') {
        dispatch(enqueueAnnouncement(announceNotice('roadClosed', 'warning')));
      }
    },
  });

  startListening({
    actionCreator: driveEnded,
    effect({ payload: { summary } }, { dispatch }) {
      if (summary)
        dispatch(enqueueAnnouncement(announceNotice('arrived', 'direction')));
    },
  });

  startListening({
    actionCreator: previewVoice,
    effect({ payload: overrides }, { dispatch }) {
      const compose = (_: RootState, voice: Voice) => describeSample(voice);
      dispatch(
        enqueueAnnouncement({ category: 'preview', compose }, overrides)
      );
    },
  });
}
