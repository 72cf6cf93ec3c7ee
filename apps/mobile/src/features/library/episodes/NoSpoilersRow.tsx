import { areSpoilersHidden, setSpoilersHidden } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../ui/index.ts';
import { useLibraryEditor, useMemberRecord } from '../../sync/index.ts';

export function NoSpoilersRow(): ReactElement {
  const { editMember } = useLibraryEditor();
  const memberRecord = useMemberRecord();
  return (
    <SwitchRow
      label="No spoilers"
      subtitle="Hides the names of episodes you haven't seen"
      icon="eye-off"
      isChecked={areSpoilersHidden(memberRecord)}
      onChange={(areHidden) => editMember((context) => setSpoilersHidden(context, areHidden))}
    />
  );
}
