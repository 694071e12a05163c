import { useServices, type MailDraft } from '@pinfold/services';
import { useShowSnackbar } from '@pinfold/ui';

/** Returns a function that opens the mail composer, and reports a failure in the snackbar. */
export function useComposeMail(): (draft: MailDraft, onComposed?: () => void) => void {
  const { mailComposer } = useServices();
  const showSnackbar = useShowSnackbar();

  return (draft, onComposed) => {
    mailComposer
      .composeMail(draft)
      .then(onComposed, () => showSnackbar('Couldn’t open your mail app. Try again.'));
  };
}
