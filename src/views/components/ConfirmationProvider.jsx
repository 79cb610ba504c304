import {useCallback, useRef, useState} from 'react';
import {ConfirmationContext} from '../hooks/useConfirmation';
import Dialog from './Dialog';

const ConfirmationProvider = ({children}) => {
  const [dialogProps, setDialogProps] = useState(null);
  const resolveRef = useRef(null);

  const requestConfirmation = useCallback(content => {
    resolveRef.current?.(false);
    setDialogProps({...content, isVisible: true});
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  const closeDialog = isConfirmed => {
    // The content stays so that it is still drawn during the fade-out.
    setDialogProps({...dialogProps, isVisible: false});
    resolveRef.current(isConfirmed);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialogProps && (
        <Dialog {...dialogProps} onConfirm={() => closeDialog(true)} onCancel={() => closeDialog(false)} />
      )}
    </ConfirmationContext>
  );
};

export default ConfirmationProvider;
