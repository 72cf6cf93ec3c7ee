import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, spacing, type IconName } from '../../../ui/index.ts';

export interface LibraryLink {
  label: string;
  icon: IconName;
  href: Href;
}

export function LibraryLinks({ links }: { links: LibraryLink[] }): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {links.map(({ label, icon, href }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          size="small"
          onPress={() => router.push(href)}
          style={styles.link}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, paddingHorizontal: spacing.sm } });
