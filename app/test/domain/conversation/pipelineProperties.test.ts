import * as fc from 'fast-check';

import { selectUnreferencedPaths } from '../../../src/database/audioPaths';
import { selectPhrases } from '../../../src/database/phrases';
import { isLineInProgress } from '../../../src/domain/conversation/session';
import { FREE_DAILY_LIMIT } from '../../../src/domain/usage';
import { BackendError } from '../../../src/services/backendClient';
import { readStoredLines } from '../../support/conversationDriver';
import { readTranslationsUsed } from '../../support/testDevice';
import {
  type Command,
  relaunchRuntime,
  RESPONSE_DELAY_MS,
  runScenario,
  type Scenario,
  type Simulation,
} from './pipelineSimulation';

const MAX_STEP_COUNT = 60;

/** Too rare for 100 generated scenarios: a bookmarked line is deleted while its audio downloads. */
const DELETED_BOOKMARK_SCENARIO: Scenario = {
  initialMode: 'chat',
  initialUsage: 0,
  steps: [
    { command: { type: 'submitText', speaker: 'user' }, delayMs: 1.5 * RESPONSE_DELAY_MS },
    { command: { type: 'bookmark' }, delayMs: 0 },
    { command: { type: 'exitAndDelete', nextMode: 'chat' }, delayMs: 0 },
  ],
};

/** `fc.constantFrom` alone widens string literals to `string`. */
function chooseLiteral<Value extends string>(...values: Value[]): fc.Arbitrary<Value> {
  return fc.constantFrom(...values);
}

const speakerArbitrary = chooseLiteral('user', 'other');
const modeArbitrary = chooseLiteral('face', 'side', 'chat');

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: chooseLiteral('press', 'speak'), speaker: speakerArbitrary }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: chooseLiteral('submitText', 'answerLanguage'),
      speaker: speakerArbitrary,
    }),
  },
  {
    weight: 10,
    arbitrary: fc.record({ type: chooseLiteral('release', 'retry', 'bookmark', 'correctSpeaker') }),
  },
  { weight: 3, arbitrary: fc.record({ type: chooseLiteral('cancel', 'failDetection') }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: chooseLiteral('failRequest'),
      endpointName: chooseLiteral('transcribe', 'translate', 'audio', 'synthesize'),
      failure: chooseLiteral('offline', 'timeout', 'silence', 'html'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: chooseLiteral('exit', 'exitAndDelete', 'relaunch'),
      nextMode: modeArbitrary,
    }),
  },
);

/** The next command arrives at once, during each of a line's three requests, or after them. */
const delayArbitrary = fc
  .constantFrom(0, 0.5, 1.5, 2.5, 4)
  .map((requestCount) => requestCount * RESPONSE_DELAY_MS);

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  initialMode: modeArbitrary,
  initialUsage: fc.constantFrom(0, 5, FREE_DAILY_LIMIT - 2),
  steps: fc.array(fc.record({ command: commandArbitrary, delayMs: delayArbitrary }), {
    maxLength: MAX_STEP_COUNT,
    size: 'max',
  }),
});

function checkProperty(
  assertInvariant: (simulation: Simulation, scenario: Scenario) => Promise<void> | void,
) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertInvariant(await runScenario(scenario), scenario),
    ),
    { seed: 1, numRuns: 100, examples: [[DELETED_BOOKMARK_SCENARIO]] },
  );
}

describe('after any sequence of commands', () => {
  test('usage has grown by the number of translations that were shown', () =>
    checkProperty(async ({ device, observations }, { initialUsage }) => {
      expect(await readTranslationsUsed(device)).toBe(initialUsage + observations.translationKeys.size);
    }));

  test('usage is within the daily limit', () =>
    checkProperty(async ({ device }) => {
      expect(await readTranslationsUsed(device)).toBeLessThanOrEqual(FREE_DAILY_LIMIT);
    }));

  test('no translation stays reserved', () =>
    checkProperty(({ launch }) => {
      expect(launch.session.runtime.reservations.size).toBe(0);
    }));

  test('no line stays in progress', () =>
    checkProperty(async ({ device, launch }) => {
      const lines = [...launch.session.store.getState().lines, ...(await readStoredLines(device))];

      expect(lines.filter(isLineInProgress)).toEqual([]);
    }));

  test('every phrase has its audio file', () =>
    checkProperty(async ({ device }) => {
      const phrases = await selectPhrases(device.database, { limit: MAX_STEP_COUNT });
      const storedPaths = await device.services.audioFiles.listPaths();

      expect(phrases.filter(({ audioPath }) => !storedPaths.includes(audioPath))).toEqual([]);
    }));

  test('a relaunch leaves no unreferenced audio file', () =>
    checkProperty(async (simulation) => {
      const { database, services } = simulation.device;

      await relaunchRuntime(simulation, 'face');

      expect(await selectUnreferencedPaths(database, await services.audioFiles.listPaths())).toEqual([]);
    }));

  test('only backend failures have been reported to the user', () =>
    checkProperty(({ observations }) => {
      expect(observations.errors.filter((error) => !(error instanceof BackendError))).toEqual([]);
    }));
});
