import {useStore} from 'react-redux';
import {selectGrants} from '../../redux/selectors/phone';
import {openPermissionSettings, requestPermission} from '../../redux/thunks/phone';
import {PERMISSION_PROMPTS} from './permissionPrompts';
import {useConfirmation} from './useConfirmation';

/**
 * Returns `requestPermission(name, options)`, which explains the permission, asks Android, offers system settings after
 * a refusal, and resolves to whether it is granted by then. `isExplained` omits the explanation, and `isOptional` omits
 * the offer.
 */
export function usePermissionRequest() {
  const store = useStore();
  const requestConfirmation = useConfirmation();

  return async (name, {isExplained = false, isOptional = false} = {}) => {
    const {icon, title, message, refusalTitle, refusalMessage} = PERMISSION_PROMPTS[name];
    const showPrompt = content => requestConfirmation({icon, cancelLabel: 'Not now', ...content});

    if (selectGrants(store.getState())[name]) {
      return true;
    }
    if (!isExplained && !(await showPrompt({title, message, confirmLabel: 'Continue'}))) {
      return false;
    }
    if ((await store.dispatch(requestPermission(name))) === 'granted') {
      return true;
    }
    if (refusalMessage && !isOptional) {
      if (await showPrompt({title: refusalTitle, message: refusalMessage, confirmLabel: 'Open settings'})) {
        store.dispatch(openPermissionSettings(name));
      }
    }
    return false;
  };
}
