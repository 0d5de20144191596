import { useStore } from 'zustand';

import { getRecordingSpeaker } from '../../domain/conversation/recording';
import type { Session, SessionState } from '../../domain/conversation/session';
import { Mascot, type MascotPose } from '../ui/Mascot';

function selectPose(state: SessionState, isPlaying: boolean): MascotPose {
  if (getRecordingSpeaker(state)) return 'listening';
  if (state.activeTask) return 'thinking';
  if (isPlaying) return 'speaking';
  return state.lines.at(-1)?.errorCode === 'offline' ? 'sleeping' : 'greeting';
}

export function StatusMascot({ session, size }: { session: Session; size: number }) {
  const isPlaying = useStore(session.runtime.playbackStore, (state) => state.status === 'playing');
  const pose = useStore(session.store, (state) => selectPose(state, isPlaying));
  return <Mascot pose={pose} size={size} />;
}
