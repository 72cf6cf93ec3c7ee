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
    <Row isWrapping style={styles.links}>
      {links.map(({ label, icon, href }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="ghost"
          size="small"
          onPress={() => router.push(href)}
          style={styles.link}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl },
  link: { paddingHorizontal: 0 },
});
