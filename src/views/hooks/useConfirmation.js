import {createContext, useContext} from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({icon, title, message, confirmLabel, cancelLabel, isDestructive})`, which shows a Dialog
 * and resolves to whether the user confirmed.
 */
export const useConfirmation = () => useContext(ConfirmationContext);
