import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useScreenLayout } from './screen-context.ts';

export type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** How far each side of the content extends into the gutter. */
  horizontalOutset?: number;
};

/** A virtualised list that fills a non-scrollable Screen, with its padding and pull-to-refresh. */
export function ScreenList<Item>({
  horizontalOutset = 0,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { contentPadding, refreshControl } = useScreenLayout();
  const { paddingHorizontal, paddingBottom } = contentPadding;
  return (
    <View style={{ flex: 1, marginHorizontal: -paddingHorizontal }}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - horizontalOutset,
          paddingBottom,
        }}
        {...listProps}
      />
    </View>
  );
}
