import { MAX_FAVOURITE_GENRES } from '@tracker/core/account';
import { GENRES, getGenreLabel } from '@tracker/core/catalogue';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, Column, Row, Section, spacing, TextField } from '../../../ui/index.ts';
import { HandleField } from './HandleField.tsx';
import type { ProfileForm } from './profile-form.ts';

function DisplayNameField({ form }: { form: ProfileForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'display_name' });
  return (
    <TextField
      ref={field.ref}
      label="Display name"
      hint="Only your friends see it"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
    />
  );
}

function GenresField({ form }: { form: ProfileForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'favourite_genres' });
  const isFull = field.value.length >= MAX_FAVOURITE_GENRES;
  return (
    <Section
      title="Favourite genres"
      subtitle={`Optional. ${field.value.length} of up to ${MAX_FAVOURITE_GENRES} chosen`}
    >
      <Row isWrapping style={styles.chips}>
        {GENRES.map((genre) => {
          const isSelected = field.value.includes(genre);
          return (
            <Chip
              key={genre}
              label={getGenreLabel(genre)}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => field.onChange(xor(field.value, [genre]))}
            />
          );
        })}
      </Row>
    </Section>
  );
}

export function ProfileFormFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <>
      <Column gap="lg">
        <HandleField form={form} />
        <DisplayNameField form={form} />
      </Column>
      <GenresField form={form} />
    </>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
