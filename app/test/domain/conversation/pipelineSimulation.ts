import { REQUEST_TIMEOUT_MS } from '@wakha/contract';

import { correctSpeaker, retryLine, submitText } from '../../../src/domain/conversation/lineActions';
import { cancelLineTask } from '../../../src/domain/conversation/lineTask';
import { finishRecording, startRecording } from '../../../src/domain/conversation/recording';
import {
  closeConversation,
  createConversation,
  createSession,
  getReadyLines,
  openConversation,
  type Session,
} from '../../../src/domain/conversation/session';
import { deleteConversation } from '../../../src/domain/deletion';
import type { ConversationMode, LineSpeaker } from '../../../src/domain/models';
import { bookmarkLine } from '../../../src/domain/phrases';
import { createRuntime, type Runtime } from '../../../src/domain/runtime';
import { startProcess } from '../../support/appProcess';
import { createErrorResponse, createHtmlResponse, createJsonResponse } from '../../support/mockBackend';
import { createTestDevice, type TestDevice } from '../../support/testDevice';

export const RESPONSE_DELAY_MS = 300;
const SPEECH_DURATION_MS = 600;

const FAILED_RESPONSES = {
  offline: () => Promise.reject(new Error('Connection reset')),
  timeout: () => Promise.resolve(createErrorResponse(504, 'upstream_timeout')),
  silence: () => Promise.resolve(createErrorResponse(422, 'empty_audio')),
  html: () => Promise.resolve(createHtmlResponse()),
};

export type Command =
  | { type: 'press' | 'speak' | 'submitText' | 'answerLanguage'; speaker: LineSpeaker }
  | { type: 'release' | 'cancel' | 'retry' | 'correctSpeaker' | 'bookmark' | 'failDetection' }
  | { type: 'exit' | 'exitAndDelete' | 'relaunch'; nextMode: ConversationMode }
  | {
      type: 'failRequest';
      endpointName: 'transcribe' | 'translate' | 'audio' | 'synthesize';
      failure: keyof typeof FAILED_RESPONSES;
    };

export interface Scenario {
  initialMode: ConversationMode;
  initialUsage: number;
  /** Each delay follows its command. */
  steps: { command: Command; delayMs: number }[];
}

interface Observations {
  /** One key for each translation that was shown. A line redone by Wrong speaker has the key of its original. */
  translationKeys: Set<string>;
  errors: unknown[];
}

interface Launch {
  session: Session;
  terminateProcess: () => void;
}

export interface Simulation {
  device: TestDevice;
  observations: Observations;
  launch: Launch;
}

function openSession(runtime: Runtime, mode: ConversationMode, { translationKeys }: Observations): Session {
  const session = createSession(runtime, createConversation(runtime, mode), []);
  session.store.subscribe(({ lines }) => {
    for (const line of getReadyLines(lines)) translationKeys.add(line.sourceAudioPath ?? line.id);
  });
  openConversation(session);
  return session;
}

async function launchRuntime(
  device: TestDevice,
  mode: ConversationMode,
  observations: Observations,
): Promise<Launch> {
  const { services, terminateProcess } = startProcess(device.services);
  const runtime = await createRuntime(services, {
    onLimitReached: jest.fn(),
    onDatabaseWrite: jest.fn(),
    onError: (error) => observations.errors.push(error),
  });
  return { session: openSession(runtime, mode, observations), terminateProcess };
}

/** Like the screens, it opens the next conversation without waiting for the previous one to close. */
function exitConversation({ launch, observations }: Simulation, nextMode: ConversationMode): Promise<void> {
  const completion = closeConversation(launch.session);
  launch.session = openSession(launch.session.runtime, nextMode, observations);
  return completion;
}

export async function relaunchRuntime(simulation: Simulation, nextMode: ConversationMode): Promise<void> {
  const { device, launch, observations } = simulation;
  launch.terminateProcess();
  // The operating system also ends the recording and the requests of a terminated process.
  launch.session.store.getState().activeTask?.abortController.abort();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  simulation.launch = await launchRuntime(device, nextMode, observations);
}

/** A command whose button would not be on the screen has no effect. */
async function runCommand(simulation: Simulation, command: Command): Promise<void> {
  const { backend } = simulation.device;
  const { session } = simulation.launch;
  const { runtime, conversation } = session;
  const { lines, answerLanguageQuestion } = session.store.getState();
  const failedLine = lines.find((line) => line.status === 'failed');
  const readyLine = getReadyLines(lines).at(-1);

  switch (command.type) {
    case 'press':
      startRecording(session, command.speaker);
      break;
    case 'speak':
      startRecording(session, command.speaker);
      await jest.advanceTimersByTimeAsync(SPEECH_DURATION_MS);
      finishRecording(session);
      break;
    case 'release':
      finishRecording(session);
      break;
    case 'submitText':
      submitText(session, command.speaker, `Message ${lines.length}`);
      break;
    case 'answerLanguage':
      answerLanguageQuestion?.(command.speaker);
      break;
    case 'cancel':
      cancelLineTask(session);
      break;
    case 'retry':
      if (failedLine) retryLine(session, failedLine.id);
      break;
    case 'correctSpeaker':
      if (conversation.mode === 'side' && readyLine?.sourceAudioPath) correctSpeaker(session, readyLine);
      break;
    case 'bookmark':
      if (readyLine) bookmarkLine(runtime, readyLine).catch(runtime.listeners.onError);
      break;
    case 'failDetection':
      backend.transcribe.mockResolvedValueOnce(createJsonResponse({ text: '', lang: null }));
      break;
    case 'failRequest':
      backend[command.endpointName].mockImplementationOnce(FAILED_RESPONSES[command.failure]);
      break;
    case 'exit':
      void exitConversation(simulation, command.nextMode);
      break;
    case 'exitAndDelete':
      void exitConversation(simulation, command.nextMode).then(() =>
        deleteConversation(runtime, conversation.id),
      );
      break;
    case 'relaunch':
      await relaunchRuntime(simulation, command.nextMode);
  }
}

/** Runs the steps, then gives the input that a line may still wait for, and lets every request finish. */
export async function runScenario({ initialMode, initialUsage, steps }: Scenario): Promise<Simulation> {
  const device = await createTestDevice({ translationsUsed: initialUsage });
  const { delaysMs } = device.backend;
  for (const endpointName of Object.keys(delaysMs)) delaysMs[endpointName] = RESPONSE_DELAY_MS;
  const observations: Observations = { translationKeys: new Set(), errors: [] };
  const simulation = { device, observations, launch: await launchRuntime(device, initialMode, observations) };

  const finalSteps: Scenario['steps'] = [
    { command: { type: 'release' }, delayMs: REQUEST_TIMEOUT_MS },
    { command: { type: 'answerLanguage', speaker: 'user' }, delayMs: REQUEST_TIMEOUT_MS },
  ];
  for (const { command, delayMs } of [...steps, ...finalSteps]) {
    await runCommand(simulation, command);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  return simulation;
}
