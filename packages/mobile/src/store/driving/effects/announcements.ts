// What is spoken for each guidance event. The text is composed at playback time,
// so that its distance is current.

import type { PathAlert } from '../../../guidance/alerts';
import { isPromptCurrent, type Prompt } from '../../../guidance/prompts';
import type { GuidanceEvent } from '../../../guidance/state';
import type { Voice } from '../../../guidance/voice/playback';
import {
  describeAlert,
  describeNotice,
  describePrompt,
  type NoticeName,
  type Utterance,
} from '../../../guidance/voice/utterances';
import type { RootState } from '../../types';
import { selectActiveRoute, selectIsDriving } from '../driveSlice';
import { selectGuidance } from '../guidanceSlice';
import {
  selectCourse,
  selectIsGpsLost,
  selectIsSpeeding,
  selectManeuverDistanceM,
  selectRouteOffsetM,
} from '../selectors';

export type AnnouncementCategory = 'direction' | 'warning' | 'preview';

export interface Announcement {
  category: AnnouncementCategory;
  /** Called when playback starts. Returns null if it is stale by then. */
  compose(state: RootState, voice: Voice): Utterance | null;
}

export const announceNotice = (
  name: NoticeName,
  category: AnnouncementCategory,
  selectIsCurrent: (state: RootState) => boolean = () => true
): Announcement => ({
  category,
  compose: (state, voice) =>
    selectIsCurrent(state) ? describeNotice(name, voice) : null,
});

/** The notice, and then the direction in which the current leg sets off. */
export const announceDeparture = (name: NoticeName): Announcement => ({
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

export function announceEvent(event: GuidanceEvent): Announcement | null {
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
