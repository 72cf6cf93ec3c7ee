import type { EntryComment } from '@tracker/core/library';
import { useState } from 'react';
import { useAutosave } from '../../../platform/autosave.ts';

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
  const scheduleSave = useAutosave(saveComment);
  const comment = draft ?? storedComment ?? EMPTY_COMMENT;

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
