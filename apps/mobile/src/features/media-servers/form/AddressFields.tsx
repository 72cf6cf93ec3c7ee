import { SERVER_KIND_LABELS, SERVER_KINDS, type ServerKind } from '@tracker/core/media-servers';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { SegmentedControl } from '../../../ui/index.ts';
import { usesPlexAccount, type ServerFormValues } from './server-form.ts';
import { ServerTextField } from './ServerTextField.tsx';

const KIND_OPTIONS = SERVER_KINDS.map((kind) => ({ value: kind, label: SERVER_KIND_LABELS[kind] }));

const ADDRESS_HELP: Record<ServerKind, { example: string; hint: string }> = {
  plex: { example: '192.168.1.20:32400', hint: 'Or paste a link to any page of your server.' },
  jellyfin: {
    example: '192.168.1.20:8096',
    hint: 'Or paste a link to any page of your server.',
  },
  xtream: {
    example: 'https://tv.example.com',
    hint: 'Paste your playlist link to fill in everything.',
  },
};

interface AddressFieldsProps {
  canChangeKind: boolean;
  onPaste: () => void;
}

export function AddressFields({ canChangeKind, onPaste }: AddressFieldsProps): ReactElement {
  const { control, clearErrors } = useFormContext<ServerFormValues>();
  const { field: kindField } = useController({ control, name: 'kind' });
  const method = useWatch({ control, name: 'method' });
  const kind = kindField.value;
  const { example, hint } = ADDRESS_HELP[kind];

  function changeKind(newKind: ServerKind): void {
    kindField.onChange(newKind);
    clearErrors();
  }

  return (
    <>
      {canChangeKind && (
        <SegmentedControl
          label="Kind of server"
          options={KIND_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      )}
      <ServerTextField
        name="name"
        label="Name (optional)"
        placeholder={SERVER_KIND_LABELS[kind]}
        autoCapitalize="sentences"
      />
      <ServerTextField
        name="address"
        label="Address"
        placeholder={`e.g. ${example}`}
        hint={
          usesPlexAccount({ kind, method }) ? 'Leave it empty, and Plex finds your server.' : hint
        }
        inputMode="url"
        onPaste={onPaste}
      />
    </>
  );
}
