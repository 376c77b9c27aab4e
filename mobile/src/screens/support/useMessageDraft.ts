import { maxMessageLength } from '@giftshop/contract/support/limits';
import { newMessageSchema, type NewMessage } from '@giftshop/contract/support/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload } from '../../hooks/media';
import { newId } from '../../services/device/ids';
import { useDraft } from '../../store/drafts';

const blank: NewMessage = { body: '', photoKey: null };

/** The text and the one photo of a message that is being written. */
export function useMessageDraft(key: string) {
  const { t } = useTranslation();
  const { draft, edit, discard } = useDraft(`support ${key}`, blank);
  const [triedEmpty, setTriedEmpty] = useState(false);
  // Sending the same words again keeps their id, so a lost answer cannot double the message.
  const change = (part: Partial<NewMessage>) => edit({ ...part, messageId: newId() });
  const upload = usePhotoUpload(({ key: photoKey }) => change({ photoKey }));
  const { length } = draft.body.trim();
  const tooLong = length > maxMessageLength && t('support.tooLong', { max: maxMessageLength, length });
  return {
    ...draft,
    upload,
    change,
    discard,
    error: tooLong || (triedEmpty && length === 0 ? t('support.writeSomething') : undefined),
    /** The message, or nothing while it cannot be sent. */
    finish(): NewMessage | undefined {
      setTriedEmpty(length === 0);
      return newMessageSchema.safeParse(draft).data;
    },
  };
}

export type MessageDraft = ReturnType<typeof useMessageDraft>;
