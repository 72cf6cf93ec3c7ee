import type { EntryComment } from '@tracker/core/library';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const SAVE_DELAY_MS = 800;
const MAX_SAVE_DELAY_MS = 5_000;
const EMPTY_COMMENT: EntryComment = { text: '', is_spoiler: false };

interface CommentDraft {
  comment: EntryComment;
  changeText: (text: string) => void;
  changeIsSpoiler: (isSpoiler: boolean) => void;
  finishEditing: () => void;
}

/** Saves after a pause in typing, and at once on blur, unmount or a change of app state. */
export function useCommentDraft(
  storedComment: EntryComment | null | undefined,
  saveComment: (comment: EntryComment) => void,
): CommentDraft {
  const [draft, setDraft] = useState<EntryComment>();
  const scheduleSave = useDebouncedCallback(saveComment, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });
  const comment = draft ?? storedComment ?? EMPTY_COMMENT;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  /** Follows the stored comment again, unless the draft is a spoiler flag that awaits its text. */
  function settleDraft(latestComment: EntryComment): void {
    scheduleSave.flush();
    setDraft(
      latestComment.is_spoiler && latestComment.text.trim() === '' ? latestComment : undefined,
    );
  }

  return {
    comment,
    changeText(text) {
      const nextComment = { ...comment, text };
      setDraft(nextComment);
      scheduleSave(nextComment);
    },
    changeIsSpoiler(isSpoiler) {
      const nextComment = { ...comment, is_spoiler: isSpoiler };
      scheduleSave(nextComment);
      settleDraft(nextComment);
    },
    finishEditing: () => settleDraft(comment),
  };
}
