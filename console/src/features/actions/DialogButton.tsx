import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';

interface DialogButtonProps extends Omit<ButtonProps, 'onClick'> {
  renderDialog: (onClose: () => void) => ReactElement;
}

export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} aria-haspopup="dialog" onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
