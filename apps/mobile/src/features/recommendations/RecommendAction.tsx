import type { TitleSummary } from '@tracker/core/catalogue';
import { useState, type ReactElement } from 'react';
import { TitleActionButton } from '../library/index.ts';
import { RecommendSheet } from './RecommendSheet.tsx';

export function RecommendAction({ title }: { title: TitleSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TitleActionButton label="Recommend to friend" icon="send" onPress={() => setIsOpen(true)} />
      <RecommendSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
