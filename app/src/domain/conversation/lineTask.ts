import { BackendError, getLineErrorCode } from '../../services/backendClient';
import type { Line } from '../models';
import { type Reservation, reserveTranslation } from '../usage';
import { isLineInProgress, removeLine, saveLine, type Session } from './session';

/** Cancel replaces the Retry button, so it ignores the second tap of a double tap on Retry. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

export interface LineTask {
  session: Session;
  /** Aborts when the user cancels the line or leaves the conversation. */
  signal: AbortSignal;
  /** Null when the translation is not counted. */
  reservation: Reservation | null;
}

interface LineTaskOptions {
  line: Line;
  isCounted: boolean;
  runStages: (task: LineTask, line: Line) => Promise<void>;
}

/**
 * Runs `runStages` behind the limit check, and settles every line that it leaves in progress: removed after a
 * cancellation, failed after an error. Returns false when the session is busy or closed, or at the daily limit.
 */
export function startLineTask(session: Session, { line, isCounted, runStages }: LineTaskOptions): boolean {
  const { store, runtime } = session;
  const { activeTask, isClosed, lines } = store.getState();
  if (activeTask || isClosed) return false;

  const reservation = isCounted ? reserveTranslation(runtime) : null;
  if (isCounted && !reservation) return false;

  const isRetry = lines.some(({ id }) => id === line.id);
  const abortController = new AbortController();
  const { signal } = abortController;

  function handleError(error: unknown) {
    const errorCode = getLineErrorCode(error);
    for (const unfinishedLine of store.getState().lines.filter(isLineInProgress)) {
      if (signal.aborted) removeLine(session, unfinishedLine);
      else saveLine(session, { ...unfinishedLine, status: 'failed', errorCode });
    }
    if (signal.aborted) return;
    if (errorCode === 'offline' && !isRetry) store.setState({ phraseSheet: 'offline' });
    if (!(error instanceof BackendError)) runtime.listeners.onError(error);
  }

  const completion = runStages({ session, signal, reservation }, saveLine(session, line))
    .catch(handleError)
    .finally(() => {
      reservation?.releaseUsage();
      store.setState({ activeTask: null });
    });
  const cancellableAt = isRetry ? Date.now() + DOUBLE_TAP_TIMEOUT_MS : 0;
  store.setState({ activeTask: { abortController, completion, cancellableAt }, hint: null });
  return true;
}

export function cancelLineTask(session: Session): void {
  const { activeTask } = session.store.getState();
  if (activeTask && Date.now() >= activeTask.cancellableAt) activeTask.abortController.abort();
}
