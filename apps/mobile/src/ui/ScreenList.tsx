import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  Activity,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, View } from 'react-native';
import { useScreenLayout } from './screen-context.ts';

export type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** How far each side of the content extends into the gutter. */
  horizontalOutset?: number;
};

/** FlashList's default on a phone. In a browser it is twice this, which a fling renders in one task. */
const DRAW_DISTANCE = 250;

/**
 * A suspended FlashList reads past the end of `data` that has shrunk. So it keeps its last props
 * while `isHidden`, and for the one render after which its effects run again.
 */
function useHeldProps<Props>(props: Props, isHidden: boolean): Props {
  const [wasHidden, setWasHidden] = useState(isHidden);
  const lastPropsRef = useRef(props);
  const currentProps = isHidden || wasHidden ? lastPropsRef.current : props;
  useEffect(() => setWasHidden(isHidden), [isHidden]);
  useEffect(() => {
    lastPropsRef.current = currentProps;
  });
  return currentProps;
}

/** A virtualised list that fills a non-scrollable Screen, with its padding and pull-to-refresh. */
export function ScreenList<Item>({
  horizontalOutset = 0,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { contentPadding, refreshControl } = useScreenLayout();
  const { paddingHorizontal, paddingBottom } = contentPadding;
  // A browser hides a covered screen with `display: none`. FlashList would then measure each row
  // as zero high and mount all of them, so its effects are suspended until the screen returns.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const heldListProps = useHeldProps(listProps, isHidden);
  // Off-screen rows follow the first paint, unless their heights decide the initial scroll offset.
  const initialDrawDistance = listProps.initialScrollIndex ? DRAW_DISTANCE : 0;
  const drawDistance = useDeferredValue(DRAW_DISTANCE, initialDrawDistance);
  return (
    <View style={{ flex: 1, marginHorizontal: -paddingHorizontal }}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>
        <FlashList
          drawDistance={drawDistance}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={{
            paddingHorizontal: paddingHorizontal - horizontalOutset,
            paddingBottom,
          }}
          {...heldListProps}
        />
      </Activity>
    </View>
  );
}
