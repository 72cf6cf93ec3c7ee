import type { Person } from '@tracker/core/friends';
import { useState, type ReactElement } from 'react';
import { Dialog, goBack, IconButton, MenuSheet, type MenuItem } from '../../ui/index.ts';
import { useChangeRelationship } from './mutations.ts';
import { ReportSheet } from './ReportSheet.tsx';

export function MemberMenu({ person }: { person: Person }): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'unfriend' | 'block' | 'report'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const { mutate, isPending } = useChangeRelationship(person, (change) => {
    closeOverlay();
    if (change === 'block') goBack('/friends');
  });
  const handle = `@${person.handle}`;

  const items: MenuItem[] = [
    { label: 'Report', icon: 'flag', onPress: () => setOverlay('report') },
    { label: 'Block', icon: 'ban', isDestructive: true, onPress: () => setOverlay('block') },
  ];
  if (person.relationship.kind === 'friend') {
    items.unshift({ label: 'Unfriend', icon: 'user-minus', onPress: () => setOverlay('unfriend') });
  }

  return (
    <>
      <IconButton label="More options" icon="ellipsis" onPress={() => setOverlay('menu')} />
      <MenuSheet title={handle} items={items} isOpen={overlay === 'menu'} onClose={closeOverlay} />
      <Dialog
        isOpen={overlay === 'unfriend'}
        title={`Unfriend ${handle}?`}
        message="You will no longer see each other's profile, activity or recommendations."
        confirmLabel="Unfriend"
        isDestructive
        isBusy={isPending}
        onConfirm={() => mutate('unfriend')}
        onCancel={closeOverlay}
      />
      <Dialog
        isOpen={overlay === 'block'}
        title={`Block ${handle}?`}
        message="This ends any friendship, and you will not be able to find each other. They are not told. You can unblock them in Settings."
        confirmLabel="Block"
        isDestructive
        isBusy={isPending}
        onConfirm={() => mutate('block')}
        onCancel={closeOverlay}
      />
      <ReportSheet member={person} isOpen={overlay === 'report'} onClose={closeOverlay} />
    </>
  );
}
