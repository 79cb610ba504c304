/** Settles like `promise`, or rejects after `timeoutMs` with an error that names `operationName`. */
export function rejectAfterTimeout(promise, timeoutMs, operationName) {
  let timerHandle;
  const timeout = new Promise((resolve, reject) => {
    timerHandle = setTimeout(() => reject(new Error(`${operationName} timed out after ${timeoutMs} ms.`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerHandle));
}
