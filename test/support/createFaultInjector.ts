/**
 * Counts the calls to the wrapped file, archive, settings and SQL methods as steps, and makes one of
 * them fail. Mode 'failure' rejects that step only; 'processEnd' also rejects every later step, so
 * that no error handler can change anything.
 */
export function createFaultInjector() {
  let fault = null;
  let stepCount = 0;

  function shouldFail() {
    const stepIndex = stepCount++;
    if (fault === null) return false;
    return fault.mode === 'processEnd'
      ? stepIndex >= fault.stepIndex
      : stepIndex === fault.stepIndex;
  }

  return {
    /** `stepIndex` counts from this call. */
    injectFault(mode, stepIndex) {
      fault = { mode, stepIndex };
      stepCount = 0;
    },
    hasFaultOccurred: () => fault !== null && stepCount > fault.stepIndex,
    wrapMethods(target, methodNames) {
      const wrappedMethods = methodNames.map((name) => {
        const method = target[name];
        const wrappedMethod = async (...parameters) => {
          if (shouldFail()) throw new Error(`Injected ${fault.mode} in ${name}`);
          return method(...parameters);
        };
        return [name, wrappedMethod];
      });
      return Object.assign(target, Object.fromEntries(wrappedMethods));
    },
  };
}
