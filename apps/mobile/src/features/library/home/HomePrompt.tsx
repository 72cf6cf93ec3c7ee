import type { ReactElement } from 'react';
import { EmptyLibrary } from '../EmptyLibrary.tsx';

export function HomePrompt(): ReactElement {
  return (
    <EmptyLibrary
      icon="clapperboard"
      title="Search for something you've seen"
      message="Rate a few films, series or books, and this page fills with what to watch next."
    />
  );
}
