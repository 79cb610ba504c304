import {clearFailure, reportFailure} from '../slices/failures';

/**
 * Runs `call(services)` and resolves to its result. If it rejects, resolves to `fallback` and shows the message of
 * `operation`, a key of FAILURE_MESSAGES, until that operation next succeeds.
 */
export const callService =
  (operation, call, fallback) =>
  async (dispatch, getState, {services}) => {
    let result;
    try {
      result = await call(services);
    } catch (error) {
      dispatch(reportFailure({operation, reason: String(error)}));
      return fallback;
    }
    if (operation in getState().failures) {
      dispatch(clearFailure(operation));
    }
    return result;
  };
