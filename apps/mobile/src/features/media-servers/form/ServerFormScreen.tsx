import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { MAX_LINK_NAME_LENGTH, SERVER_KIND_LABELS } from '@tracker/core/media-servers';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  Button,
  Column,
  DiscardChangesGuard,
  goBack,
  Notice,
  Row,
  Screen,
  showErrorToast,
  Text,
} from '../../../ui/index.ts';
import { useServerManager } from '../contexts.ts';
import { SERVERS_HREF } from '../hrefs.ts';
import { AddressFields } from './AddressFields.tsx';
import { useConnectionTest } from './connection-test-hook.ts';
import { CredentialFields } from './CredentialFields.tsx';
import {
  createFormValues,
  createServerFormSchema,
  extractPastedCredential,
  hasCredential,
  type ServerFormTarget,
  type ServerFormValues,
} from './server-form.ts';
import { TestResultView } from './TestResultView.tsx';

export const FORM_TITLES = {
  add: 'Add server',
  edit: 'Edit server',
  'sign-in': 'Sync from this device',
};

export function ServerFormScreen(target: ServerFormTarget): ReactElement {
  const { mode, link } = target;
  const manager = useServerManager();
  // Fixed for the form's lifetime, so that saving again after a lost reply adds no second link.
  const [linkId] = useState(() => link?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(createServerFormSchema(mode)),
    defaultValues: createFormValues(link),
  });
  const connectionTest = useConnectionTest(form, target);

  function getLinkName(): string {
    const { name, kind } = form.getValues();
    return name.trim().slice(0, MAX_LINK_NAME_LENGTH) || SERVER_KIND_LABELS[kind];
  }

  /** Resolves to false when the connection test did not pass. Nothing is saved then. */
  async function saveLink(values: ServerFormValues): Promise<boolean> {
    if (link && values.address === link.base_url && !hasCredential(values)) {
      await manager.renameLink(link, getLinkName());
      return true;
    }
    const connection =
      connectionTest.result.connection ?? (await connectionTest.testLogin(values)).connection;
    if (!connection) return false;
    await manager.saveLink(linkId, getLinkName(), connection);
    void manager.syncLink(linkId, connection);
    return true;
  }

  // With gcTime 0 the query client does not keep the typed credential after the form closes.
  const save = useMutation({ mutationFn: saveLink, onError: showErrorToast, gcTime: 0 });
  const isSaved = save.data === true;
  useEffect(() => {
    if (isSaved) goBack(SERVERS_HREF);
  }, [isSaved]);

  function applyPastedLink(): void {
    const values = form.getValues();
    const newValues = extractPastedCredential(values);
    if (newValues !== values) form.reset(newValues, { keepDefaultValues: true });
  }

  function submitForm(onValid: (values: ServerFormValues) => unknown): void {
    if (save.isPending || connectionTest.isTesting) return;
    Keyboard.dismiss();
    applyPastedLink();
    void form.handleSubmit((values) => onValid(values))();
  }

  const testConnection = (): void => submitForm(connectionTest.testLogin);

  const footer = (
    <Column gap="md">
      <TestResultView connectionTest={connectionTest} />
      <Row gap="md">
        <Button
          label="Test"
          variant="secondary"
          isBusy={connectionTest.isTesting && !save.isPending}
          isDisabled={save.isPending}
          onPress={testConnection}
          style={styles.button}
        />
        <Button
          label={mode === 'sign-in' ? 'Sync' : 'Save'}
          isBusy={save.isPending}
          isDisabled={connectionTest.isTesting && !save.isPending}
          onPress={() => submitForm(save.mutate)}
          style={styles.button}
        />
      </Row>
    </Column>
  );

  return (
    <FormProvider {...form}>
      <Screen title={FORM_TITLES[mode]} backHref={SERVERS_HREF} footer={footer}>
        <Column gap="lg">
          {mode === 'sign-in' ? (
            <Text>{`Enter the credentials for ${link.name}, at ${link.base_url}.`}</Text>
          ) : (
            <AddressFields canChangeKind={mode === 'add'} onPaste={applyPastedLink} />
          )}
          <CredentialFields
            isOptional={mode === 'edit'}
            needsVerificationCode={connectionTest.needsVerificationCode}
            onSubmit={testConnection}
          />
        </Column>
        <Notice
          icon="lock"
          message="Credentials stay on this device. Only the address and the list of titles are saved to your account."
        />
        <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
