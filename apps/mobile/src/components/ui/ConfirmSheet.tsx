import { ConfirmationContent, type Confirmation } from './ConfirmationContent';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends Confirmation {
  visible: boolean;
}

/** Returns the props with which a `Sheet` that is already open shows `confirmation`. */
export function getConfirmationProps(confirmation: Confirmation) {
  return {
    title: confirmation.title,
    onClose: () => {
      if (!confirmation.pending) confirmation.onClose();
    },
    children: <ConfirmationContent {...confirmation} />,
  };
}

export function ConfirmSheet({ visible, ...confirmation }: ConfirmSheetProps) {
  return <Sheet visible={visible} {...getConfirmationProps(confirmation)} />;
}
