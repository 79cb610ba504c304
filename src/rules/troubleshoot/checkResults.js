// The result of one check. `problem` names what is wrong and is a key of the screen's conclusions.
export const PASSED = {status: 'passed', problem: null};
export const CHECKING = {status: 'checking', problem: null};
/** An earlier check has to pass first. */
export const BLOCKED = {status: 'blocked', problem: null};
export const NOT_APPLICABLE = {status: 'notApplicable', problem: null};

export const createFailure = problem => ({status: 'failed', problem});

/** A problem that does not explain a missing level. */
export const createWarning = problem => ({status: 'warning', problem});

/** Hearing nothing is a `result` only once the scan has run for long enough. */
export const deferUntilListened = (diagnosis, result) => (diagnosis.hasListened ? result : CHECKING);
