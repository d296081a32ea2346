/** Random use of two phones on a faulty network. SYNC_SEQUENCE_COUNT sets the number of runs. */
import * as fc from 'fast-check';

import { createSimulation, FAULT_NAMES } from './simulation';
import type { Step } from './simulation';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 200);

const weightedActions: [Step['action'], number][] = [
  ['saveCheckIn', 4],
  ['createLog', 3],
  ['editLog', 4],
  ['deleteLog', 2],
  ['injectFault', 5],
  ['disconnect', 1],
  ['reconnect', 2],
  ['resumeApp', 2],
  ['openList', 1],
  ['expireSessions', 1],
  ['restartApp', 2],
  ['advanceDay', 1],
];

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    ...weightedActions.map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  phoneIndex: fc.constantFrom(0, 1),
  logIndex: fc.nat(3),
  ageInDays: fc.constantFrom(0, 40, 200),
  fault: fc.constantFrom(...FAULT_NAMES),
});

it(
  'the server and both phones end with exactly the latest version of every entry',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const simulation = await createSimulation();

      for (const step of steps) {
        await simulation.runStep(step);
        expect(simulation.listRestoredDeletions()).toEqual([]);
      }
      await simulation.settle();

      const expectedJournal = simulation.getExpectedJournal();
      expect(simulation.getServerJournal()).toEqual(expectedJournal);
      for (const phoneState of await simulation.readPhonesOffline()) {
        expect(phoneState).toEqual({ journal: expectedJournal, unsentCount: 0 });
      }
    });

    await fc.assert(property, { seed: 20270111, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 1000,
);
