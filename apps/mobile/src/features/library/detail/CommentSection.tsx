import type { TrackedTitle } from '@tracker/core/catalogue';
import {
  MAX_COMMENT_LENGTH,
  setComment,
  setPrivacy,
  type TitleRecord,
} from '@tracker/core/library';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card, Divider, Section, SwitchRow, TextField } from '../../../ui/index.ts';
import { useLibraryEditor, useTitleRecord } from '../../sync/index.ts';
import { useCommentDraft } from './comment-draft.ts';

function CommentForm({
  title,
  record,
}: {
  title: TrackedTitle;
  record: Pick<TitleRecord, 'comment' | 'is_private'>;
}): ReactElement {
  const editor = useLibraryEditor();
  const storedComment = record.comment?.value;
  const { comment, changeText, changeIsSpoiler, finishEditing } = useCommentDraft(
    storedComment,
    (nextComment) => editor.editTitle(title, (context) => setComment(context, nextComment)),
  );
  return (
    <Section title="Your review">
      <TextField
        label="Comment"
        placeholder="What did you think?"
        multiline
        hasCounter
        maxLength={MAX_COMMENT_LENGTH}
        hint={comment.text.trim() === storedComment?.text ? 'Saved' : 'Saves as you type'}
        value={comment.text}
        onChangeText={changeText}
        onBlur={finishEditing}
      />
      <Card variant="rows">
        <SwitchRow
          label="Contains spoilers"
          subtitle="Friends tap to reveal your comment"
          icon="eye-off"
          isChecked={comment.is_spoiler}
          onChange={changeIsSpoiler}
        />
        <Divider />
        <SwitchRow
          label="Private entry"
          subtitle="Hides this title from your friends"
          icon="lock"
          isChecked={record.is_private?.value ?? false}
          onChange={(isPrivate) =>
            editor.editTitle(title, (context) => setPrivacy(context, isPrivate))
          }
        />
      </Card>
    </Section>
  );
}

export function CommentSection({ title }: { title: TrackedTitle }): ReactElement {
  const record = useTitleRecord(title.id, (fullRecord) =>
    pick(fullRecord, ['comment', 'is_private', 'removed_at']),
  );
  // The key discards the draft when the entry is removed.
  return <CommentForm key={record.removed_at} title={title} record={record} />;
}
