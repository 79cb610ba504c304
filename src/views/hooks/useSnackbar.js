import {createContext, useContext} from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message)`. */
export const useSnackbar = () => useContext(SnackbarContext);
