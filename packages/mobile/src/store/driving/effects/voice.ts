// Speaks guidance events in the driver's voice, as far as the sound mode allows.

import { CHARACTER_VOICES, isSameLanguage } from '../../../config/voices';
import type { PathAlert } from '../../../guidance/alerts';
import { isPromptCurrent, type Prompt } from '../../../guidance/prompts';
import type { GuidanceEvent } from '../../../guidance/state';
import { playUtterance, type Voice } from '../../../guidance/voice/playback';
import { createSpeechQueue } from '../../../guidance/voice/speechQueue';
import {
  describeAlert,
  describeNotice,
  describePrompt,
  describeSample,
  type NoticeName,
  type Utterance,
} from '../../../guidance/voice/utterances';
import { appStopped } from '../../appEvents';
import type { AppThunk, RootState, StartListening } from '../../types';
import {
  driveEnded,
  driveStarted,
  planChanged,
  selectActiveRoute,
  selectIsDriving,
} from '../driveSlice';
import { guidanceEventEmitted, selectGuidance } from '../guidanceSlice';
import {
  selectCourse,
  selectIsGpsLost,
  selectIsSpeeding,
  selectManeuverDistanceM,
  selectRouteOffsetM,
} from '../selectors';
import { selectDownloadedVoicePacks } from '../voicePacksSlice';
import { previewVoice, type VoiceOverrides } from '../voiceThunks';

type Category = 'direction' | 'warning' | 'preview';

const AUDIBLE_CATEGORIES: Record<
  RootState['preferences']['soundMode'],
  Category[]
> = {
  on: ['direction', 'warning', 'preview'],
  alerts: ['warning', 'preview'],
  muted: ['preview'],
};

interface Announcement {
  category: Category;
  /** Called when its turn to play comes. Returns null if it is stale by then. */
  compose(state: RootState, voice: Voice): Utterance | null;
}

function resolveVoice(state: RootState, overrides?: VoiceOverrides): Voice {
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

const announceNotice = (
  name: NoticeName,
  category: Category,
  selectIsCurrent: (state: RootState) => boolean = () => true
): Announcement => ({
  category,
  compose: (state, voice) =>
    selectIsCurrent(state) ? describeNotice(name, voice) : null,
});

/** The notice, and then the direction in which the current leg sets off. */
const announceDeparture = (name: NoticeName): Announcement => ({
  category: 'direction',
  compose(state, voice) {
    const departures = selectActiveRoute(state)?.steps.filter(
      step => step.maneuver === 'depart'
    );
    const legIndex = selectGuidance(state).reachedWaypointCount;
    const text = departures?.[legIndex]?.spokenText;
    return [...describeNotice(name, voice), ...(text ? [{ text }] : [])];
  },
});

const announcePrompt = (prompt: Prompt): Announcement => ({
  category: 'direction',
  compose(state, voice) {
    const course = selectCourse(state);
    const { offsetM, promptMarks } = selectGuidance(state);
    return course && isPromptCurrent(prompt, course, offsetM, promptMarks)
      ? describePrompt(prompt, selectManeuverDistanceM(state), voice)
      : null;
  },
});

const announceAlert = ({ id }: PathAlert): Announcement => ({
  category: 'warning',
  compose(state, voice) {
    const offsetM = selectRouteOffsetM(state);
    const alert = selectCourse(state)?.alerts.find(
      candidate => candidate.id === id && candidate.offsetM > offsetM
    );
    return alert ? describeAlert(alert, alert.offsetM - offsetM, voice) : null;
  },
});

function announceEvent(event: GuidanceEvent): Announcement | null {
  switch (event.type) {
    case 'prompt':
      return announcePrompt(event.prompt);
    case 'alert':
      return announceAlert(event.alert);
    case 'speeding':
      return announceNotice('speeding', 'warning', selectIsSpeeding);
    case 'offRoute':
      return announceNotice('rerouting', 'direction', selectIsDriving);
    case 'gpsLost':
      return announceNotice(
        'gpsLost',
        'direction',
        state => selectIsDriving(state) && selectIsGpsLost(state)
      );
    case 'stopReached':
      return announceDeparture('stopReached');
    default:
      return null;
  }
}

export function addVoiceListeners(startListening: StartListening): void {
  const queue = createSpeechQueue();

  const speak =
    (
      { category, compose }: Announcement,
      overrides?: VoiceOverrides
    ): AppThunk =>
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
      if (announcement) dispatch(speak(announcement));
    },
  });

  startListening({
    actionCreator: driveStarted,
    effect(_, { dispatch }) {
      dispatch(speak(announceDeparture('start')));
    },
  });

  startListening({
    actionCreator: planChanged,
    effect({ payload: { change } }, { dispatch }) {
      if (change.reason === 'faster') {
        dispatch(speak(announceNotice('fasterRoute', 'warning')));
      } else if (change.reason === 'closure') {
        dispatch(speak(announceNotice('roadClosed', 'warning')));
      }
    },
  });

  startListening({
    actionCreator: driveEnded,
    effect({ payload: { summary } }, { dispatch }) {
      if (summary) dispatch(speak(announceNotice('arrived', 'direction')));
    },
  });

  startListening({
    actionCreator: previewVoice,
    effect({ payload: overrides }, { dispatch }) {
      const compose = (_: RootState, voice: Voice) => describeSample(voice);
      dispatch(speak({ category: 'preview', compose }, overrides));
    },
  });
}
