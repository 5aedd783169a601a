import { restartProcess } from './createTestDependencies';

/**
 * Runs `runOperation` once for each of its file and SQL steps, with a fault at that step, and passes
 * the restarted process to `verifyOutcome`. Returns the number of steps.
 */
export async function forEachFaultStep({ mode, createDependencies, runOperation, verifyOutcome }) {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (let stepIndex = 0; ; stepIndex += 1) {
    const dependencies = await createDependencies();
    dependencies.faults.injectFault(mode, stepIndex);
    const [{ status }] = await Promise.allSettled([runOperation(dependencies)]);
    if (!dependencies.faults.hasFaultOccurred()) {
      warn.mockRestore();
      return stepIndex;
    }
    await verifyOutcome(await restartProcess(dependencies), {
      hasSucceeded: status === 'fulfilled',
    });
  }
}
